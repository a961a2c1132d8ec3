import { executeJob } from '../../functions/src/jobs/executeJob.js';

/** Runs the waiting jobs of an isolated backend in order, and those that they enqueue. */
export async function executeAllJobs({ services, firestore }) {
  const listJobs = async () => (await firestore.collection('jobs').orderBy('createdAt').get()).docs;
  for (let jobs = await listJobs(); jobs.length > 0; jobs = await listJobs()) {
    for (const job of jobs) await executeJob(services, job);
  }
}
