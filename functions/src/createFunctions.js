import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { handleCommandRequest } from './commands/handleCommandRequest.js';
import { executeJob } from './jobs/executeJob.js';

/**
 * Builds the Cloud Functions. `createAdapters` runs at instance start, when secrets are readable.
 * Every command and job receives `services`: `{ firestore, auth, ...adapters }`.
 */
export function createFunctions({ createAdapters, secrets = [] }) {
  let services;
  onInit(() => {
    const app = initializeApp();
    services = { firestore: getFirestore(app), auth: getAuth(app), ...createAdapters() };
  });

  return {
    runCommand: onCall({ secrets }, (request) => handleCommandRequest(services, request)),
    runJob: onDocumentCreated({ document: 'jobs/{jobId}', retry: true, secrets }, (event) =>
      executeJob(services, event.data),
    ),
  };
}
