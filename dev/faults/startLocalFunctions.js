import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { handleCommandRequest } from '../../functions/src/commands/handleCommandRequest.js';
import { executeJob } from '../../functions/src/jobs/executeJob.js';
import { HOST } from '../environment.js';

const JOB_POLL_INTERVAL_MS = 200;

/** The protocol of a callable function. */
function createCommandApp(services) {
  return express().use(express.json(), async (request, response) => {
    const auth = await services.auth.verifyIdToken(request.get('authorization').replace('Bearer ', ''));
    try {
      response.json({ result: await handleCommandRequest(services, { ...request.body, auth, rawRequest: request }) });
    } catch (error) {
      response.status(error.httpErrorCode.status).json({ error });
    }
  });
}

async function executeWaitingJobs(services) {
  const { docs } = await services.firestore.collection('jobs').get();
  await Promise.all(docs.map((job) => executeJob(services, job)));
}

/**
 * Serves the commands of an isolated backend on loopback and runs its jobs, in this process: the Functions emulator
 * starts a process for each concurrent call. Returns the `environment` for clients, and a stop that runs the last jobs.
 */
export async function startLocalFunctions({ services, environment }) {
  const server = createCommandApp(services).listen(0, HOST);
  await once(server, 'listening');
  let isRunning = true;

  async function pollJobs() {
    while (isRunning) await Promise.all([executeWaitingJobs(services), delay(JOB_POLL_INTERVAL_MS)]);
    await executeWaitingJobs(services);
  }

  const polling = pollJobs();
  return {
    environment: { ...environment, ports: { ...environment.ports, functions: server.address().port } },
    async stopFunctions() {
      isRunning = false;
      server.close();
      await polling;
    },
  };
}
