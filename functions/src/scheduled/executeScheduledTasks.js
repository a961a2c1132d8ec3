import pMap from 'p-map';
import { enqueueDueReminders } from './enqueueDueReminders.js';
import { removeUnusedUploads } from './removeUnusedUploads.js';
import { retryStalledJobs } from './retryStalledJobs.js';

export const SCHEDULED_TASKS = [enqueueDueReminders, removeUnusedUploads, retryStalledJobs];

/** One task's failure does not stop the others. */
export async function executeScheduledTasks(services, now) {
  await pMap(SCHEDULED_TASKS, (executeTask) => executeTask(services, now), { stopOnError: false });
}
