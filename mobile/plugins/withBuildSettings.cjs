const {
  AndroidConfig,
  withAndroidManifest,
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

// Xcode expands no build setting in Expo.plist, so this edits the copy in the built app, before it is signed.
const UPDATES_SCRIPT = [
  'if [ "$CONFIGURATION" = Release ]; then',
  '  set -e',
  '  PLIST="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/Expo.plist"',
  '  CERTIFICATE=$(cat "$UPDATES_CERTIFICATE_FILE")',
  '  plutil -replace EXUpdatesURL -string "https://$EXPO_PUBLIC_LINK_DOMAIN/updates/manifest" "$PLIST"',
  '  plutil -replace EXUpdatesCodeSigningCertificate -string "$CERTIFICATE" "$PLIST"',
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

function appendScriptPhase(project, name, options) {
  const { uuid } = project.getFirstTarget();
  const { buildPhase } = project.addBuildPhase([], 'PBXShellScriptBuildPhase', name, uuid, {
    shellPath: '/bin/sh',
    ...options,
  });
  buildPhase.alwaysOutOfDate = 1;
}

function addCheckPhase(modConfig) {
  const project = modConfig.modResults;
  appendScriptPhase(project, 'Check release settings', { shellScript: CHECK_SCRIPT });
  const { buildPhases } = project.getFirstTarget().firstTarget;
  buildPhases.unshift(buildPhases.pop());
  return modConfig;
}

function addUpdatesPhase(modConfig) {
  appendScriptPhase(modConfig.modResults, 'Configure updates', {
    shellScript: UPDATES_SCRIPT,
    inputPaths: ['"$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/Expo.plist"'],
  });
  return modConfig;
}

/** buildSettings.gradle defines the resource. */
function addUpdatesCertificate(modConfig) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  addMetaDataItemToMainApplication(
    getMainApplicationOrThrow(modConfig.modResults),
    AndroidConfig.Updates.Config.CODE_SIGNING_CERTIFICATE,
    '@string/updates_certificate',
  );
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
    [withAndroidManifest, addUpdatesCertificate],
    [withPodfile, writeXcconfigOnPodInstall],
    [withAppDelegate, readMapsKeyFromInfoPlist],
    [withXcodeProject, addXcconfig],
    [withXcodeProject, addCheckPhase],
    [withXcodeProject, addUpdatesPhase],
  ]);
};
