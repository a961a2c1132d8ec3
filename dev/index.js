import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../mobile/App.js';
import { createDeviceAdapters } from '../mobile/src/adapters/createDeviceAdapters.js';
import { mediaPicker } from '../mobile/src/adapters/mediaPicker.js';
import { createApi } from '../mobile/src/api/createApi.js';
import { connectToEmulators } from './connectToEmulators.js';
import { getEnvironment } from './environment.js';
import { addSampleFiles } from './fakes/addSampleFiles.js';
import { createAppMediaStore } from './fakes/mediaAdapters.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';

const environment = getEnvironment(Number(process.env.EXPO_PUBLIC_CUPSIDE_PORT));
const firebase = connectToEmulators({ environment, persistence: getReactNativePersistence(AsyncStorage) });
const adapters = {
  ...createDeviceAdapters(),
  joinUrl: environment.joinUrl,
  pushGateway: createFakePushGateway(environment),
  api: createApi(firebase),
  mediaStore: createAppMediaStore(environment, { auth: firebase.auth, readBytes: (uri) => new File(uri).bytes() }),
  mediaPicker: addSampleFiles(mediaPicker, environment),
};

registerRootComponent(() => <App adapters={adapters} />);
