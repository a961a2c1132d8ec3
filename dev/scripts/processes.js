import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './directories.js';

const STOP_TIMEOUT_MS = 15_000;
const cleanupCallbacks = [];
let cleanupPromise = null;

export function registerCleanup(callback) {
  cleanupCallbacks.push(callback);
}

function signalGroup(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

async function stopProcess(child) {
  if (child.exitCode === null && child.signalCode === null) {
    const timeoutId = setTimeout(() => signalGroup(child, 'SIGKILL'), STOP_TIMEOUT_MS);
    // The Firebase CLI stops its detached Java process only on a signal that it can handle.
    signalGroup(child, 'SIGINT');
    await once(child, 'exit');
    clearTimeout(timeoutId);
  }
  signalGroup(child, 'SIGKILL');
}

/** Starts a process in its own group, which is stopped when the script ends. */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    env: { ...process.env, ...env },
    ...options,
  });
  registerCleanup(() => stopProcess(child));
  return child;
}

export async function runProcess(command, args, options) {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`${command} ${args[0]} failed with exitCode=${exitCode}.`);
}

function exitAfterCleanup(exitCode) {
  cleanupPromise ??= Promise.allSettled(cleanupCallbacks.map(async (callback) => callback())).then(() =>
    process.exit(exitCode),
  );
  return cleanupPromise;
}

/** Runs `main`, then stops everything that it started; a signal or an error does the same. */
export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitAfterCleanup(130));
  // A closed pipe, as with `| head`, must not skip the clean-up.
  process.stdout.on('error', () => exitAfterCleanup(1));
  try {
    await main();
    await exitAfterCleanup(0);
  } catch (error) {
    if (!cleanupPromise) console.error(`\n${error.message}`);
    await exitAfterCleanup(1);
  }
}
