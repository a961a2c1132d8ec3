import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HOST } from '../environment.js';
import { createServerAdapters } from './createServerAdapters.js';

/** The `services` that commands and jobs receive, for use outside the Functions emulator. */
export function createAdminServices(environment) {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${environment.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${environment.ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: environment.projectId }, 'admin');
  return { firestore: getFirestore(app), auth: getAuth(app), ...createServerAdapters(environment) };
}
