import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../mobile/App.js';
import { createApi } from '../mobile/src/api/createApi.js';
import { navigationRef } from '../mobile/src/navigation/navigationRef.js';
import { connectToEmulators } from './connectToEmulators.js';
import { getEnvironment } from './environment.js';
import { createAppMediaStore } from './fakes/mediaAdapters.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';
import { createBrowserAdapters } from './web/adapters/createBrowserAdapters.js';
import { createFixedLocation } from './web/adapters/createFixedLocation.js';
import { createFontScaleSetter } from './web/createFontScaleSetter.js';

const environment = getEnvironment(Number(window.location.port));
const firebase = connectToEmulators({ environment, persistence: browserLocalPersistence });
const api = createApi(firebase);
const adapters = {
  ...createBrowserAdapters(environment),
  mediaStore: createAppMediaStore(environment, firebase),
  joinUrl: environment.joinUrl,
  pushGateway: createFakePushGateway(environment),
  api,
};
const searchParams = new URLSearchParams(window.location.search);

// The preview frame places the phone among the demo tournaments, wherever the developer is.
if (searchParams.has('position')) adapters.location = createFixedLocation(searchParams.get('position'));

/** The preview frame and the e2e tests sign in by putting a custom token in the address. */
async function signInFromAddress() {
  const signInToken = searchParams.get('signInToken');
  if (!signInToken) return;
  searchParams.delete('signInToken');
  window.history.replaceState(null, '', `/?${searchParams}`);
  await api.signInWithToken(signInToken);
}

const signInPromise = signInFromAddress();
// Screenshots open a screen directly, and change the text size, through this.
window.cupside = { navigationRef, adapters, setFontScale: createFontScaleSetter() };

signInPromise.finally(() => registerRootComponent(() => <App adapters={adapters} />));
