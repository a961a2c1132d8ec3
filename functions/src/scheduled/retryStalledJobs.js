import { DAY_MS } from '@cupside/domain';
import pMap from 'p-map';
import { STALLED_JOB_AGE_MS } from '../jobs/enqueueJob.js';
import { executeJob } from '../jobs/executeJob.js';
import { logError } from '../logError.js';

const MAX_JOB_COUNT = 100;
const CONCURRENCY = 5;

/** The next retry is stored before the attempt, so a job that always fails or hangs moves behind the others. */
async function retryJob(services, jobSnapshot, now) {
  const { jobName, retryCount } = jobSnapshot.data();
  try {
    const delayMs = Math.min(STALLED_JOB_AGE_MS * 2 ** retryCount, DAY_MS);
    await jobSnapshot.ref.update({ retryAt: now + delayMs, retryCount: retryCount + 1 });
    await executeJob(services, jobSnapshot);
  } catch (error) {
    logError('Stalled job failed', error, { jobId: jobSnapshot.id, jobName, retryCount });
  }
}

export async function retryStalledJobs(services, now) {
  const { docs } = await services.firestore.collection('jobs').where('retryAt', '<=', now).limit(MAX_JOB_COUNT).get();
  await pMap(docs, (jobSnapshot) => retryJob(services, jobSnapshot, now), { concurrency: CONCURRENCY });
}
