import { executeScheduledTasks } from '../../functions/src/scheduled/executeScheduledTasks.js';

const INTERVAL_MS = 30_000;

/** The emulator never fires `runScheduledTasks`, so development calls its tasks. Returns the stop function. */
export function startScheduler(services) {
  const intervalId = setInterval(() => executeScheduledTasks(services, Date.now()).catch(console.error), INTERVAL_MS);
  return () => clearInterval(intervalId);
}
