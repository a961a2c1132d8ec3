import { createAdminServices } from '../backend/createAdminServices.js';
import { startDevServer } from '../backend/startDevServer.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';
import { registerCleanup } from './processes.js';
import { startEmulators } from './startEmulators.js';

/** Starts the dev server and the emulators. */
export async function startBackend(environment) {
  requireEmulatorTools();
  await requireFreePorts(environment.ports);
  const services = createAdminServices(environment);
  registerCleanup(await startDevServer(environment, services));
  console.log('Starting the emulators...');
  const { logFile } = await startEmulators(environment);
  return { services, logFile };
}
