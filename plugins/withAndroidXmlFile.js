const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, to `relativePath` under android/app/src during prebuild. */
function withAndroidXmlFile(config, { relativePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await XML.writeXMLAsync({ path: path.join(sourceDirectory, relativePath), xml });
      return modConfig;
    },
  ]);
}

module.exports = withAndroidXmlFile;
