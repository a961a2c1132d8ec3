import pMap from 'p-map';
import { retryStalledJobs } from './retryStalledJobs.js';

const TASKS = [retryStalledJobs];

/** One task's failure does not stop the others. */
export async function executeScheduledTasks(services, now) {
  await pMap(TASKS, (executeTask) => executeTask(services, now), { stopOnError: false });
}
