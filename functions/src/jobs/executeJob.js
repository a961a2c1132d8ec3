import { createReader } from '../firestore/createReader.js';
import * as jobsByName from './index.js';

/** Jobs are delivered at least once and in any order, so each is idempotent. A failure leaves the document for a retry. */
export async function executeJob(services, jobSnapshot, now = Date.now()) {
  const { jobName, params } = jobSnapshot.data();
  await jobsByName[jobName]({
    ...services,
    reader: createReader(services.firestore),
    params,
    jobId: jobSnapshot.id,
    jobCreateTime: jobSnapshot.createTime,
    now,
  });
  await jobSnapshot.ref.delete();
}
