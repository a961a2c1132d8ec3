const {
  withAppBuildGradle,
  withAppDelegate,
  withPlugins,
  withPodfile,
  withXcodeProject,
} = require('expo/config-plugins');
const { createReplaceMod, withAndroidFile } = require('./templateEdits.cjs');

const CHECK_SCRIPT = [
  'if [ "$CONFIGURATION" = Release ]; then',
  '  . "$SRCROOT/.xcode.env"',
  '  if [ -f "$SRCROOT/.xcode.env.local" ]; then . "$SRCROOT/.xcode.env.local"; fi',
  '  "$NODE_BINARY" "$SRCROOT/../plugins/buildSettings.cjs" check-xcode',
  'fi',
].join('\\n');

// The template signs a release with the debug key; buildSettings.gradle sets the upload key instead.
const removeDebugSigning = createReplaceMod(
  /(release \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n/,
  '$1',
);
const applyGradleSettings = createReplaceMod(/\n$/, '\n\napply from: "buildSettings.gradle"\n');

const writeXcconfigOnPodInstall = createReplaceMod(
  /^prepare_react_native_project!$/m,
  "system('node', File.join(__dir__, '../plugins/buildSettings.cjs'), 'write-xcconfig', exception: true)\n\n$&",
);

// Xcode expands a build setting in Info.plist, but not in the Swift literal that react-native-maps writes.
const readMapsKeyFromInfoPlist = createReplaceMod(
  /GMSServices\.provideAPIKey\(".*"\)/,
  'GMSServices.provideAPIKey(Bundle.main.object(forInfoDictionaryKey: "GMSApiKey") as! String)',
);

/** CocoaPods owns the target's base configuration, so the settings go in the project's. */
function addXcconfig(modConfig) {
  const project = modConfig.modResults;
  const { mainGroup, buildConfigurationList } = project.getFirstProject().firstProject;
  const { fileRef } = project.addFile('Settings.xcconfig', mainGroup);
  for (const { value } of project.pbxXCConfigurationList()[buildConfigurationList].buildConfigurations) {
    project.pbxXCBuildConfigurationSection()[value].baseConfigurationReference = fileRef;
  }
  return modConfig;
}

function addCheckPhase(modConfig) {
  const project = modConfig.modResults;
  const { uuid, firstTarget } = project.getFirstTarget();
  const { buildPhase } = project.addBuildPhase([], 'PBXShellScriptBuildPhase', 'Check release settings', uuid, {
    shellPath: '/bin/sh',
    shellScript: CHECK_SCRIPT,
  });
  buildPhase.alwaysOutOfDate = 1;
  firstTarget.buildPhases.unshift(firstTarget.buildPhases.pop());
  return modConfig;
}

/**
 * Makes both projects read mobile/.env when they are built, so that no key is committed.
 * Mods run in reverse order of app.json, so this plugin must be listed before react-native-maps.
 */
module.exports = function withBuildSettings(config) {
  return withPlugins(config, [
    [withAndroidFile, { fileName: 'buildSettings.gradle', outputDirectory: 'app' }],
    [withAppBuildGradle, removeDebugSigning],
    [withAppBuildGradle, applyGradleSettings],
    [withPodfile, writeXcconfigOnPodInstall],
    [withAppDelegate, readMapsKeyFromInfoPlist],
    [withXcodeProject, addXcconfig],
    [withXcodeProject, addCheckPhase],
  ]);
};
