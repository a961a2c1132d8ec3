import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { writeDocuments } from '../../../../dev/backend/emulatorDocuments.js';
import { runInTransaction } from '../../../src/firestore/runInTransaction.js';
import { enqueueJob, STALLED_JOB_AGE_MS } from '../../../src/jobs/enqueueJob.js';
import { executeJob } from '../../../src/jobs/executeJob.js';
import * as jobsByName from '../../../src/jobs/index.js';
import { retryStalledJobs } from '../../../src/scheduled/retryStalledJobs.js';
import { backend as sharedBackend } from '../backend.js';
import { enqueueEveryJob } from './enqueueEveryJob.js';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIME_FIELD_NAMES = ['createdAt', 'deleteAt', 'readTime'];

const listJobs = async ({ firestore }) => (await firestore.collection('jobs').orderBy('createdAt').get()).docs;
const listJobNames = async (backend) => (await listJobs(backend)).map((job) => job.get('jobName'));

const originalBackend = createIsolatedBackend(sharedBackend);
await enqueueEveryJob(originalBackend);
// A goal or a reminder that a job reaches late sends nothing, so every run gets the same time.
const JOB_TIME = Date.now();
const initialDocuments = await originalBackend.listDocuments();

/** The documents and files, without what differs between any two runs: the time of a write, and new random ids. */
async function readState(backend) {
  const initialText = JSON.stringify(initialDocuments);
  const entries = (await backend.listDocuments()).map(({ path, fields }) => [path, fields]);
  const text = JSON.stringify(Object.fromEntries(entries), (name, value) => TIME_FIELD_NAMES.includes(name) || value);
  const documents = JSON.parse(text.replace(UUID_PATTERN, (id) => (initialText.includes(id) ? id : 'new-id')));
  // The order of tied players follows their ids.
  for (const [path, fields] of Object.entries(documents)) {
    if (path.endsWith('/stats/players')) fields.rows.arrayValue.values.sort(compareAsJson);
  }
  return { documents, urls: [...backend.filesByUrl.keys()] };
}

const compareAsJson = (first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second));

/** Runs `executeJobs(services, jobs)` on a copy of the initial state until no job is left, and returns the final state. */
async function computeFinalState(executeJobs) {
  const backend = createIsolatedBackend(sharedBackend, { filesByUrl: new Map(originalBackend.filesByUrl) });
  await writeDocuments(backend.environment, initialDocuments);
  for (let jobs = await listJobs(backend); jobs.length > 0; jobs = await listJobs(backend)) {
    await executeJobs(backend.services, jobs);
  }
  return readState(backend);
}

async function executeInOrder(services, jobs) {
  for (const job of jobs) await executeJob(services, job, JOB_TIME);
}

/** Runs `job` in a process that crashes before its write number `crashIndex`. Returns whether the job finished first. */
async function executeUntilCrash({ mock }, services, job, crashIndex) {
  const crash = new Error(`crashed at crashIndex=${crashIndex}`);
  let writeCount = 0;
  const writeMethods = [
    [WriteBatch.prototype, 'commit'],
    [services.firestore, 'runTransaction'],
    [services.firestore, 'bulkWriter'],
    [services.mediaStore, 'remove'],
  ];
  for (const [target, methodName] of writeMethods) {
    const write = target[methodName];
    mock.method(target, methodName, function writeOrCrash(...args) {
      writeCount += 1;
      if (writeCount > crashIndex) throw crash;
      return write.apply(this, args);
    });
  }
  try {
    await executeJob(services, job, JOB_TIME);
    return true;
  } catch (error) {
    if (error !== crash) throw error;
    return false;
  } finally {
    mock.reset();
  }
}

const expectedState = await computeFinalState(executeInOrder);

describe('the final state', () => {
  test('comes from every kind of job', async () => {
    assert.deepEqual(new Set(await listJobNames(originalBackend)), new Set(Object.keys(jobsByName)));
  });

  test('is the same when every job runs twice', async () => {
    const state = await computeFinalState((services, jobs) => executeInOrder(services, [...jobs, ...jobs]));

    assert.deepEqual(state, expectedState);
  });

  test('is the same when the jobs run in reverse order', async () => {
    const state = await computeFinalState((services, jobs) => executeInOrder(services, jobs.toReversed()));

    assert.deepEqual(state, expectedState);
  });

  test('is the same when every job crashes before each of its writes and is retried', async (testContext) => {
    const state = await computeFinalState(async (services, jobs) => {
      for (const job of jobs) {
        let crashIndex = 0;
        while (!(await executeUntilCrash(testContext, services, job, crashIndex))) crashIndex += 1;
      }
    });

    assert.deepEqual(state, expectedState);
  });
});

describe('a job that fails while the MediaStore is down', () => {
  /** `failingJobCount` jobs that need the MediaStore, and then one that does not. */
  async function createOutage({ mock }, failingJobCount = 1) {
    const backend = createIsolatedBackend(sharedBackend);
    const now = Date.now();
    await runInTransaction(backend.services, async (context) => {
      for (let index = 0; index < failingJobCount; index += 1) {
        enqueueJob({ ...context, now }, 'removeMediaFiles', { urls: [`https://media.example/${index}`] });
      }
      enqueueJob({ ...context, now: now + 1 }, 'syncProfileCopies', { userId: 'user-1' });
    });
    return {
      backend,
      removeMock: mock.method(backend.services.mediaStore, 'remove', () => Promise.reject(new Error('status=503')))
        .mock,
      logMock: mock.method(logger, 'error', () => {}).mock,
      retryJobs: (intervalCount) => retryStalledJobs(backend.services, now + 1 + intervalCount * STALLED_JOB_AGE_MS),
    };
  }

  test('is reported by name', async (testContext) => {
    const { logMock, retryJobs } = await createOutage(testContext);

    await retryJobs(1);

    const reports = logMock.calls.map(({ arguments: [message, { jobName }] }) => [message, jobName]);
    assert.deepEqual(reports, [['Stalled job failed', 'removeMediaFiles']]);
  });

  test('blocks no other job, even when such jobs fill a whole run', async (testContext) => {
    const { backend, retryJobs } = await createOutage(testContext, 100);

    await retryJobs(1);
    await retryJobs(2);

    assert.deepEqual(new Set(await listJobNames(backend)), new Set(['removeMediaFiles']));
  });

  test('finishes after the outage', async (testContext) => {
    const { backend, removeMock, retryJobs } = await createOutage(testContext);
    await retryJobs(1);
    removeMock.restore();

    await retryJobs(2);

    assert.deepEqual(await listJobNames(backend), []);
  });
});
