import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { HOST } from '../environment.js';
import { getBinaryPath, ROOT_DIRECTORY, WEB_EXPORT_DIRECTORY } from './directories.js';
import { runProcess, startProcess } from './processes.js';

export const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export function startMetro({ basePort }) {
  return startProcess(getBinaryPath('expo'), ['start', '--localhost', '--port', String(basePort)], {
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_VARIABLES,
      EXPO_PUBLIC_CUPSIDE_PORT: String(basePort),
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  });
}

/** A production build of the browser preview, which loads far faster than Metro's. */
export function exportPreview() {
  return runProcess(
    getBinaryPath('expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: EXPO_VARIABLES,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export async function servePreviewExport({ ports }) {
  await once(
    express()
      .use(express.static(WEB_EXPORT_DIRECTORY, { dotfiles: 'allow' }))
      .listen(ports.app, HOST),
    'listening',
  );
}
