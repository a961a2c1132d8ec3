import pMap from 'p-map';
import { enqueueDueReminders } from './enqueueDueReminders.js';
import { retryStalledJobs } from './retryStalledJobs.js';

const TASKS = [enqueueDueReminders, retryStalledJobs];

/** One task's failure does not stop the others. */
export async function executeScheduledTasks(services, now) {
  await pMap(TASKS, (executeTask) => executeTask(services, now), { stopOnError: false });
}
