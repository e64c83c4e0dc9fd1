const withAndroidXmlFile = require('./withAndroidXmlFile');

// ACCESS_NETWORK_STATE is merged in by Media3, which treats its absence as an unknown network type.
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

// expo-camera declares this even with barcode scanning disabled. It makes Google Play services
// download the ML Kit scanner when the app is installed.
const ML_KIT_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

function createRemovalNode(name) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/**
 * Removes network access from Android release builds. Gradle merges the release manifest over the
 * main one, so debug builds keep the INTERNET permission that Metro needs.
 */
function withOfflineRelease(config) {
  return withAndroidXmlFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': NETWORK_PERMISSIONS.map(createRemovalNode),
        application: { 'meta-data': createRemovalNode(ML_KIT_DOWNLOAD_KEY) },
      },
    },
  });
}

module.exports = withOfflineRelease;
