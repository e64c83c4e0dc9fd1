import { checkAndroidProject, checkBundle, checkIosProject } from './checks';

function createManifest(names, attributes = {}) {
  return {
    'uses-permission': names.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, ...attributes },
    })),
    application: [{ $: { 'android:allowBackup': 'false' } }],
  };
}

const createRemovalManifest = (names) => createManifest(names, { 'tools:node': 'remove' });

function getFailures(results) {
  return results.filter(({ isPassed }) => !isPassed).map(({ description }) => description);
}

describe('checkBundle', () => {
  const modulePaths = ['/index.js', '/node_modules/react-native/src/private/dev/menu.js'];
  const bundle = { platform: 'ios', sizeBytes: 3_999_999, modulePaths };

  test('passes a production bundle', () => {
    expect(getFailures(checkBundle(bundle))).toEqual([]);
  });

  test.each([
    ['4000000 bytes', { sizeBytes: 4_000_000 }],
    ['/dev/fakes/clock.js', { modulePaths: [...modulePaths, '/dev/fakes/clock.js'] }],
    ['/index.js', { modulePaths: ['C:\\hushgrade\\index.js'] }],
  ])('reports one failure that names %s', (expectedText, change) => {
    expect(getFailures(checkBundle({ ...bundle, ...change }))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

describe('checkAndroidProject', () => {
  const mainManifest = createManifest(['HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'RECORD_AUDIO']);
  const libraryManifests = [createManifest(['CAMERA', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']), {}];
  const project = {
    mainManifest,
    releaseManifest: createRemovalManifest(['INTERNET', 'ACCESS_NETWORK_STATE']),
    libraryManifests,
    gradleProperties: 'expo.camera.barcode-scanner-enabled=false',
    buildFromSource: ['expo-audio', 'expo-camera'],
    audioStreamSource: 'MediaRecorder.AudioSource.VOICE_RECOGNITION',
  };

  test('passes the expected project', () => {
    expect(getFailures(checkAndroidProject(project))).toEqual([]);
  });

  test.each([
    ['INTERNET', { releaseManifest: createRemovalManifest(['ACCESS_NETWORK_STATE']) }],
    ['NFC', { libraryManifests: [...libraryManifests, createManifest(['NFC'])] }],
    ['allowBackup', { mainManifest: { ...mainManifest, application: [{ $: {} }] } }],
    ['VOICE_RECOGNITION', { audioStreamSource: 'MediaRecorder.AudioSource.MIC' }],
    ['expo-audio', { buildFromSource: ['expo-camera'] }],
    ['ML Kit', { gradleProperties: '' }],
  ])('reports one failure that names %s', (expectedText, change) => {
    expect(getFailures(checkAndroidProject({ ...project, ...change }))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

describe('checkIosProject', () => {
  const infoPlistKeys = [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
  ];
  const project = {
    infoPlistKeys,
    infoPlistStrings: ['$(PRODUCT_NAME)'],
    hasAudioPrebuilds: false,
    audioStreamSource: '$0.portType == .builtInMic',
  };

  test('passes the expected project', () => {
    expect(getFailures(checkIosProject(project))).toEqual([]);
  });

  test.each([
    ['NSFaceIDUsageDescription', { infoPlistKeys: [...infoPlistKeys, 'NSFaceIDUsageDescription'] }],
    ['UIBackgroundModes', { infoPlistKeys: [...infoPlistKeys, 'UIBackgroundModes'] }],
    ['defaults', { infoPlistStrings: ['Allow $(PRODUCT_NAME) to access your microphone'] }],
    ['from source', { hasAudioPrebuilds: true }],
    ['patch', { audioStreamSource: '' }],
  ])('reports one failure that names %s', (expectedText, change) => {
    expect(getFailures(checkIosProject({ ...project, ...change }))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});
