import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { HOST } from './environment.js';

export function connectToEmulators({ environment: { projectId, ports }, persistence, appName }) {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
  return { app, auth, firestore, functions };
}
