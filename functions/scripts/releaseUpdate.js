// Publishes or rolls back an over-the-air update. docs/deployment.md describes the settings and the credentials.
import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { publishUpdate, rollBackUpdate } from '../src/updates/publishUpdate.js';
import { UPDATE_PLATFORMS } from '../src/updates/updateChannels.js';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const ENV_FILE = path.join(MOBILE_DIRECTORY, '.env');
const EXPORT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_LINK_DOMAIN',
  'UPDATES_CERTIFICATE_FILE',
  'UPDATES_PRIVATE_KEY_FILE',
];

function loadSettings() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const missingNames = SETTING_NAMES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing release settings: ${missingNames.join(', ')}. Set them in mobile/.env.`);
  }
}

/** Phones silently ignore an update that another key signed, so a wrong key must fail here. */
function readPrivateKey() {
  const privateKey = createPrivateKey(readFileSync(process.env.UPDATES_PRIVATE_KEY_FILE));
  if (!new X509Certificate(readFileSync(process.env.UPDATES_CERTIFICATE_FILE)).checkPrivateKey(privateKey)) {
    throw new Error('UPDATES_PRIVATE_KEY_FILE is not the key of UPDATES_CERTIFICATE_FILE.');
  }
  return privateKey;
}

/** `--clear` keeps Metro's cache from supplying the settings of an earlier build. */
function exportBundles() {
  const platformArgs = UPDATE_PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('expo', ['export', '--clear', '--output-dir', EXPORT_DIRECTORY, ...platformArgs], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
  });
}

async function releaseUpdate() {
  const { values: flags } = parseArgs({ options: { 'roll-back': { type: 'boolean' } } });
  loadSettings();
  const appConfig = JSON.parse(readFileSync(path.join(MOBILE_DIRECTORY, 'app.json'), 'utf8')).expo;
  const options = {
    privateKey: readPrivateKey(),
    firestore: getFirestore(initializeApp({ projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID })),
    appConfig,
    // The `runtimeVersion` policy in app.json is `appVersion`.
    runtimeVersion: appConfig.version,
    baseUrl: `https://${process.env.EXPO_PUBLIC_LINK_DOMAIN}`,
    exportDirectory: EXPORT_DIRECTORY,
  };

  if (flags['roll-back']) return rollBackUpdate({ ...options, now: Date.now() });
  exportBundles();
  return publishUpdate({ ...options, now: Date.now() });
}

try {
  for (const [platform, updateId] of Object.entries(await releaseUpdate())) {
    process.stdout.write(`${platform} now receives ${updateId ? `updateId=${updateId}` : 'its embedded bundle'}.\n`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
