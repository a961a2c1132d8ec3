import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createApi } from '../../mobile/src/api/createApi.js';
import { connectToEmulators } from '../connectToEmulators.js';
import { createAppMediaStore } from '../fakes/mediaAdapters.js';

// The SDK logs every refused write, which tests provoke on purpose.
setLogLevel('silent');

/** One phone without screens: the app's own `api` on the client SDK. */
export function createClient(environment) {
  const firebase = connectToEmulators({ environment, persistence: inMemoryPersistence, appName: randomUUID() });
  // A busy machine starts emulator workers slowly.
  const api = createApi({ ...firebase, requestTimeoutMs: 60_000 });
  return {
    api,
    firebase,
    mediaStore: createAppMediaStore(environment, firebase),
    runCommand: (commandName, params, commandId = randomUUID()) => api.runCommand({ commandId, commandName, params }),
    close: () => deleteApp(firebase.app),
  };
}
