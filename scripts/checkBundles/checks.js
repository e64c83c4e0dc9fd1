// Each function returns a list of `{ description, isPassed }`.

const MAX_BUNDLE_BYTE_COUNT = 4_000_000;
const PRODUCTION_ENTRY_PATH = '/index.js';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|scripts|tests)\/|^\/src\/.*\.test\.js$/;

// Media3, a Maven dependency of expo-audio, declares these. Its manifest is not in node_modules.
const MAVEN_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];

const EXPECTED_RELEASE_PERMISSIONS = [
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];

function checkCondition(description, isPassed) {
  return { description, isPassed };
}

function checkNames(label, actualNames, expectedNames) {
  const formatNames = (names) => [...new Set(names)].sort().join(', ') || 'none';
  const actual = formatNames(actualNames);
  const expected = formatNames(expectedNames);
  return actual === expected
    ? checkCondition(`${label}: ${actual}`, true)
    : checkCondition(`${label}: ${actual}; expected ${expected}`, false);
}

// Follows Gradle's manifest merger: the union of all declarations, less every removal.
function mergePermissions(manifests) {
  const attributeSets = manifests.flatMap((manifest) =>
    (manifest['uses-permission'] ?? []).map((node) => node.$),
  );
  const getName = (attributes) => attributes['android:name'].replace('android.permission.', '');
  const removedNames = attributeSets
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map(getName);
  return [...attributeSets.map(getName), ...MAVEN_PERMISSIONS].filter(
    (name) => !removedNames.includes(name),
  );
}

export function checkBundle({ platform, sizeBytes, modulePaths }) {
  return [
    checkCondition(
      `${platform} bundle is ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`,
      sizeBytes < MAX_BUNDLE_BYTE_COUNT,
    ),
    // Guards the next check against a change in the path format of the source map.
    checkCondition(
      `${platform} bundle contains ${PRODUCTION_ENTRY_PATH}`,
      modulePaths.includes(PRODUCTION_ENTRY_PATH),
    ),
    checkNames(
      `${platform} development modules`,
      modulePaths.filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath)),
      [],
    ),
  ];
}

export function checkAndroidProject(project) {
  const { mainManifest, releaseManifest, libraryManifests, buildFromSource } = project;
  const debugManifests = [mainManifest, ...libraryManifests];
  return [
    checkNames(
      'android release permissions',
      mergePermissions([releaseManifest, ...debugManifests]),
      EXPECTED_RELEASE_PERMISSIONS,
    ),
    checkCondition(
      'android debug builds keep INTERNET',
      mergePermissions(debugManifests).includes('INTERNET'),
    ),
    checkCondition(
      'android allowBackup is false',
      mainManifest.application[0].$['android:allowBackup'] === 'false',
    ),
    checkCondition(
      'android expo-audio is built from source with the VOICE_RECOGNITION patch',
      buildFromSource.includes('expo-audio') &&
        project.audioStreamSource.includes('AudioSource.VOICE_RECOGNITION'),
    ),
    checkCondition(
      'android expo-camera is built from source without ML Kit',
      buildFromSource.includes('expo-camera') &&
        project.gradleProperties.includes('expo.camera.barcode-scanner-enabled=false'),
    ),
  ];
}

export function checkIosProject({ infoPlistKeys, infoPlistStrings, ...project }) {
  return [
    checkNames(
      'ios usage descriptions',
      infoPlistKeys.filter((key) => key.endsWith('UsageDescription')),
      EXPECTED_USAGE_KEYS,
    ),
    checkCondition(
      'ios usage descriptions are not the defaults of a plugin',
      !infoPlistStrings.some((text) => text.startsWith('Allow $(PRODUCT_NAME)')),
    ),
    checkCondition('ios has no UIBackgroundModes', !infoPlistKeys.includes('UIBackgroundModes')),
    // CocoaPods prefers a package's prebuilds directory to its source.
    checkCondition(
      'ios expo-audio is built from source with the built-in microphone patch',
      !project.hasAudioPrebuilds && project.audioStreamSource.includes('builtInMic'),
    ),
  ];
}
