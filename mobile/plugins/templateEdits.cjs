const { cpSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies `plugins/android/<fileName>` into `outputDirectory` of the Android project. */
function withAndroidFile(config, { fileName, outputDirectory }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const outputFile = path.join(modConfig.modRequest.platformProjectRoot, outputDirectory, fileName);
      cpSync(path.join(__dirname, 'android', fileName), outputFile);
      return modConfig;
    },
  ]);
}

/** A mod that replaces `pattern` in a source file. It fails if a new template no longer has the pattern. */
function createReplaceMod(pattern, replacement) {
  return (modConfig) => {
    const { modResults } = modConfig;
    if (!pattern.test(modResults.contents))
      throw new Error(`file=${modResults.path} has no match for pattern=${pattern}`);
    modResults.contents = modResults.contents.replace(pattern, replacement);
    return modConfig;
  };
}

module.exports = { createReplaceMod, withAndroidFile };
