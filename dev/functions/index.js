import { createFunctions } from '../../functions/src/createFunctions.js';
import { createServerAdapters } from '../backend/createServerAdapters.js';
import { getEnvironment } from '../environment.js';

// The emulator passes on the project id, whose suffix is the base port.
const getBasePort = () => Number(process.env.GCLOUD_PROJECT.split('-').at(-1));

export const { runCommand, runJob, handleHttpRequest } = createFunctions({
  createAdapters: () => createServerAdapters(getEnvironment(getBasePort())),
});
