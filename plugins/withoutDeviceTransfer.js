const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const RULES_NAME = 'data_extraction_rules';

// The SQLite database of AsyncStorage is the only place that holds the user's data.
const DATABASE_EXCLUSION = { exclude: { $: { domain: 'database', path: '.' } } };

const RULES_FILE = {
  relativePath: `main/res/xml/${RULES_NAME}.xml`,
  xml: {
    'data-extraction-rules': {
      'cloud-backup': DATABASE_EXCLUSION,
      'device-transfer': DATABASE_EXCLUSION,
    },
  },
};

/**
 * From Android 12, `allowBackup="false"` no longer stops a phone-to-phone transfer. A transfer
 * would apply the old microphone's calibration offset to the new one, so the store is excluded.
 */
function withoutDeviceTransfer(config) {
  return withAndroidManifest(withAndroidXmlFile(config, RULES_FILE), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
}

module.exports = withoutDeviceTransfer;
