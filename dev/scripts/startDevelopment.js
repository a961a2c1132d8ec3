import { once } from 'node:events';
import { startScheduler } from '../backend/startScheduler.js';
import { waitUntil } from '../backend/waitUntil.js';
import { seedDemoData } from '../seed/seedDemoData.js';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { startMetro } from './expo.js';
import { isPortFree } from './prerequisites.js';
import { registerCleanup, runScript } from './processes.js';
import { readDevelopmentEnvironment } from './readEnvironment.js';
import { startBackend } from './startBackend.js';
import { watchFunctions } from './watchFunctions.js';

await runScript(async () => {
  const environment = readDevelopmentEnvironment();
  const { services, logFile } = await startBackend(environment);
  const metroExit = once(startMetro(environment), 'exit');
  console.log('Creating the demo data...');
  const demoNotes = await seedDemoData(environment, services);
  await waitUntil(async () => !(await isPortFree(environment.ports.app)));
  watchFunctions();
  registerCleanup(startScheduler(services));

  console.log(
    [
      '\nCupside is running. Ctrl-C stops it.\n',
      `  Preview      ${environment.devServerUrl}`,
      `  Mail inbox   ${environment.devServerUrl}/inbox`,
      `  Backend log  ${logFile}`,
      '\nTest logins (their codes arrive in the inbox):',
      ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(28)}${description}`),
      ...demoNotes,
    ].join('\n'),
  );
  const [exitCode] = await metroExit;
  throw new Error(`Metro stopped with exitCode=${exitCode}.`);
});
