import { mkdirSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../backend/waitUntil.js';
import { HOST } from '../environment.js';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './directories.js';
import { registerCleanup, startProcess } from './processes.js';

const START_TIMEOUT_MS = 240_000;

/** The CLI takes ports only from a config file, and resolves paths from that file's directory. */
function writeConfig({ basePort, ports }) {
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host: HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const configFile = path.join(ROOT_DIRECTORY, `firebase.dev.${basePort}.json`);
  writeFileSync(configFile, JSON.stringify(config));
  registerCleanup(() => rmSync(configFile, { force: true }));
  return configFile;
}

/** Turns off the CLI's analytics, update check and credential lookup, so that nothing leaves the machine. */
function createOfflineVariables(runDirectory, { ports }) {
  mkdirSync(path.join(runDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(runDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: runDirectory,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.devServer}`,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

export async function startEmulators(environment) {
  const runDirectory = path.join(CACHE_DIRECTORY, `emulators-${environment.basePort}`);
  const env = createOfflineVariables(runDirectory, environment);
  const logFile = path.join(runDirectory, 'emulators.log');
  const logDescriptor = openSync(logFile, 'w');
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    environment.projectId,
    '--config',
    writeConfig(environment),
  ];
  const child = startProcess('firebase', args, {
    cwd: runDirectory,
    env,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });

  await waitUntil(
    () => {
      const log = readFileSync(logFile, 'utf8');
      if (child.exitCode !== null || log.includes('Failed to load function'))
        throw new Error(`The emulators did not start:\n${log}`);
      return log.includes('All emulators ready');
    },
    { timeoutMs: START_TIMEOUT_MS, intervalMs: 250 },
  );
  return { logFile };
}
