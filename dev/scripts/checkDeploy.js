import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT_DIRECTORY } from './directories.js';
import { registerCleanup, runProcess, runScript } from './processes.js';

const FUNCTION_NAMES = ['runCommand', 'runJob', 'runScheduledTasks', 'handleHttpRequest'];

/** Copies what `firebase deploy` uploads. The copy is outside the repository, so it cannot resolve the workspace's packages. */
function copyFunctions() {
  const { source, ignore } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8')).functions;
  const isIgnored = (name) =>
    ignore.some((pattern) => (pattern.startsWith('*') ? name.endsWith(pattern.slice(1)) : name === pattern));

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cupside-deploy-'));
  registerCleanup(() => rmSync(outputDirectory, { recursive: true, force: true }));
  cpSync(path.join(ROOT_DIRECTORY, source), outputDirectory, {
    recursive: true,
    filter: (file) => !isIgnored(path.basename(file)),
  });
  return outputDirectory;
}

await runScript(async () => {
  const outputDirectory = copyFunctions();
  await runProcess('npm', ['install', '--omit=dev', '--no-audit', '--no-fund', '--loglevel=error'], {
    cwd: outputDirectory,
  });

  const exportsByName = await import(pathToFileURL(path.join(outputDirectory, 'index.js')));
  const missingNames = FUNCTION_NAMES.filter((name) => typeof exportsByName[name] !== 'function');
  if (missingNames.length > 0) throw new Error(`functions/index.js does not export ${missingNames.join(', ')}.`);
  console.log(`functions/ installs alone and exports ${FUNCTION_NAMES.join(', ')}.`);
});
