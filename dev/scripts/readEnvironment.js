import { DEFAULT_BASE_PORT, getEnvironment } from '../environment.js';

const TEST_PORT_OFFSET = 20;

function readBasePort() {
  const basePort = Number(process.env.CUPSIDE_PORT ?? DEFAULT_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new Error(`CUPSIDE_PORT=${process.env.CUPSIDE_PORT} is not a port between 1024 and 65000.`);
  }
  return basePort;
}

export const readDevelopmentEnvironment = () => getEnvironment(readBasePort());

/** Tests have their own ports, so they can run beside `npm run dev`. */
export const readTestEnvironment = () => getEnvironment(readBasePort() + TEST_PORT_OFFSET);
