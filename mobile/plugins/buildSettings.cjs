// Gradle, CocoaPods and Xcode run this file to read the settings that .env.example documents.
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE = path.join(__dirname, '../.env');
const XCCONFIG_FILE = path.join(__dirname, '../ios/Settings.xcconfig');

const SHARED_NAMES = [
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_LINK_DOMAIN',
  'UPDATES_CERTIFICATE_FILE',
];
const NAMES_BY_PLATFORM = {
  android: [
    ...SHARED_NAMES,
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'ANDROID_KEYSTORE_FILE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: [...SHARED_NAMES, 'GOOGLE_MAPS_IOS_API_KEY', 'DEVELOPMENT_TEAM'],
};

/** Every setting of `platform` by name; a missing one is the empty string. */
function readSettings(platform) {
  const fileValues = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return Object.fromEntries(
    NAMES_BY_PLATFORM[platform].map((name) => [name, process.env[name] || fileValues[name] || '']),
  );
}

function writeXcconfig() {
  const lines = Object.entries(readSettings('ios')).map(([name, value]) => `${name} = ${value}\n`);
  writeFileSync(XCCONFIG_FILE, lines.join(''));
}

/** Xcode exports its build settings to a script phase, so the environment holds what the build will use. */
function checkXcodeSettings() {
  const missingNames = NAMES_BY_PLATFORM.ios.filter((name) => !process.env[name]);
  if (missingNames.length === 0) return;
  console.error(
    `error: Missing release settings: ${missingNames.join(', ')}. Set them in mobile/.env, then run pod install.`,
  );
  process.exitCode = 1;
}

const ACTIONS = {
  'print-android': () => process.stdout.write(JSON.stringify(readSettings('android'))),
  'write-xcconfig': writeXcconfig,
  'check-xcode': checkXcodeSettings,
};

ACTIONS[process.argv[2]]();
