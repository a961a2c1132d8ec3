import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../mobile/App.js';
import { createDeviceAdapters } from '../mobile/src/adapters/createDeviceAdapters.js';
import { createApi } from '../mobile/src/api/createApi.js';
import { connectToEmulators } from './connectToEmulators.js';
import { getEnvironment } from './environment.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';

const environment = getEnvironment(Number(process.env.EXPO_PUBLIC_CUPSIDE_PORT));
const firebase = connectToEmulators({ environment, persistence: getReactNativePersistence(AsyncStorage) });
const adapters = {
  ...createDeviceAdapters(),
  joinUrl: environment.joinUrl,
  pushGateway: createFakePushGateway(environment),
  api: createApi(firebase),
};

registerRootComponent(() => <App adapters={adapters} />);
