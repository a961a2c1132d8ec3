import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { App } from './App.js';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters.js';
import { createApi } from './src/api/createApi.js';

// The bundler inlines only a literal `process.env.NAME`, so the caller passes both the name and the value.
function requireSetting(name, value) {
  if (!value) throw new Error(`${name} was not set when the app was bundled. See mobile/.env.example.`);
  return value;
}

const app = initializeApp({
  projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
});
const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
const adapters = {
  ...createDeviceAdapters(),
  joinUrl: `https://${requireSetting('EXPO_PUBLIC_LINK_DOMAIN', process.env.EXPO_PUBLIC_LINK_DOMAIN)}/join`,
  api: createApi({ auth, firestore: getFirestore(app), functions: getFunctions(app) }),
};

registerRootComponent(() => <App adapters={adapters} />);
