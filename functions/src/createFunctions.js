import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { handleCommandRequest } from './commands/handleCommandRequest.js';
import { executeJob } from './jobs/executeJob.js';
import { withErrorLogging } from './logError.js';
import { executeScheduledTasks } from './scheduled/executeScheduledTasks.js';
import { createWebApp } from './web/createWebApp.js';

const JOB_TIMEOUT_SECONDS = 540;

/**
 * Builds the Cloud Functions. `createAdapters` runs at instance start, when secrets are readable.
 * Every command and job receives `services`: `{ firestore, auth, ...adapters }`.
 */
export function createFunctions({ createAdapters, secrets = [] }) {
  let services;
  let webApp;
  onInit(() => {
    const app = initializeApp();
    services = { firestore: getFirestore(app), auth: getAuth(app), ...createAdapters() };
    webApp = createWebApp(services);
  });

  return {
    runCommand: onCall({ secrets }, (request) => handleCommandRequest(services, request)),
    runJob: onDocumentCreated(
      { document: 'jobs/{jobId}', retry: true, timeoutSeconds: JOB_TIMEOUT_SECONDS, secrets },
      withErrorLogging('runJob', (event) => executeJob(services, event.data)),
    ),
    runScheduledTasks: onSchedule(
      { schedule: 'every 5 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS, secrets },
      withErrorLogging('runScheduledTasks', () => executeScheduledTasks(services, Date.now())),
    ),
    handleHttpRequest: onRequest({ secrets }, (request, response) => webApp(request, response)),
  };
}
