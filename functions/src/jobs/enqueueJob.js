export const STALLED_JOB_AGE_MS = 5 * 60_000;

/** Writes a job in the context's transaction, so that it exists exactly if the command's effect does. */
export function enqueueJob({ firestore, transaction, now }, jobName, params) {
  transaction.create(firestore.collection('jobs').doc(), {
    jobName,
    params,
    createdAt: now,
    retryAt: now + STALLED_JOB_AGE_MS,
    retryCount: 0,
  });
}
