import { runScript } from './processes.js';
import { readTestEnvironment } from './readEnvironment.js';
import { startBackend } from './startBackend.js';
import { watchFunctions } from './watchFunctions.js';

await runScript(async () => {
  const { logFile } = await startBackend(readTestEnvironment());
  watchFunctions();
  console.log(`The test backend is running; tests use it with CUPSIDE_REUSE_BACKEND=1. Log: ${logFile}`);
  await new Promise(() => {});
});
