const { AndroidConfig, withAndroidManifest, withAppDelegate, withPlugins } = require('expo/config-plugins');
const { createReplaceMod, withAndroidFile } = require('./templateEdits.cjs');

const excludeDocumentDirectory = createReplaceMod(
  /^ {4}let delegate = ReactNativeDelegate\(\)$/m,
  `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)

$&`,
);

function setDataExtractionRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/** A restored backup would copy the session, the guest's player ID and the edit queue to a second phone. */
module.exports = function withoutBackup(config) {
  return withPlugins(config, [
    [withAndroidFile, { fileName: 'data_extraction_rules.xml', outputDirectory: 'app/src/main/res/xml' }],
    [withAndroidManifest, setDataExtractionRules],
    [withAppDelegate, excludeDocumentDirectory],
  ]);
};
