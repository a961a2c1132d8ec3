import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { HOST } from '../environment.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

export function requireChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

export function requireEmulatorTools() {
  if (!findExecutable('java')) throw new Error('Java is not on PATH. The Firestore emulator needs it.');
  if (!findExecutable('firebase')) throw new Error('The Firebase CLI (firebase) is not on PATH. See the README.');
}

export function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port)))
      throw new Error(`Port ${port} (${name}) is busy. Free it, or shift all ports with CUPSIDE_PORT.`);
  }
}
