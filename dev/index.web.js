import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../mobile/App.js';
import { createApi } from '../mobile/src/api/createApi.js';
import { navigationRef } from '../mobile/src/navigation/navigationRef.js';
import { connectToEmulators } from './connectToEmulators.js';
import { getEnvironment } from './environment.js';
import { createBrowserAdapters } from './web/adapters/createBrowserAdapters.js';

const environment = getEnvironment(Number(window.location.port));
const api = createApi(connectToEmulators({ environment, persistence: browserLocalPersistence }));
const adapters = { ...createBrowserAdapters(environment), api };

/** The preview frame and the e2e tests sign in by putting a custom token in the address. */
async function signInFromAddress() {
  const signInToken = new URLSearchParams(window.location.search).get('signInToken');
  if (!signInToken) return;
  window.history.replaceState(null, '', '/');
  await api.signInWithToken(signInToken);
}

const signInPromise = signInFromAddress();
// Screenshots open a screen directly through this.
window.cupside = { navigationRef, adapters };

signInPromise.finally(() => registerRootComponent(() => <App adapters={adapters} />));
