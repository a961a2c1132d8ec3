import { readdirSync } from 'node:fs';
import path from 'node:path';
import { checkIndexes } from './checkIndexes.js';
import { getBinaryPath, ROOT_DIRECTORY } from './directories.js';
import { exportPreview, servePreviewExport } from './expo.js';
import { requireChromiumPath } from './prerequisites.js';
import { runProcess, runScript } from './processes.js';
import { readTestEnvironment } from './readEnvironment.js';
import { startBackend } from './startBackend.js';

function listTestFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directory, file));
}

/** `args` are the runner's flags and, to run only some files, parts of their paths. */
function runNodeTests(directory, args) {
  const flags = args.filter((arg) => arg.startsWith('-'));
  const pathFilters = args.filter((arg) => !arg.startsWith('-'));
  const files = listTestFiles(directory).filter(
    (file) => pathFilters.length === 0 || pathFilters.some((filter) => file.includes(filter)),
  );
  if (files.length === 0) throw new Error(`No test file in directory=${directory} matches pathFilters=${pathFilters}.`);
  return runProcess(process.execPath, ['--test', '--test-reporter=spec', '--test-concurrency=2', ...flags, ...files]);
}

async function runPlaywright(projectName, args) {
  requireChromiumPath();
  await exportPreview();
  await servePreviewExport(readTestEnvironment());
  await runProcess(getBinaryPath('playwright'), ['test', ...args, '--project', projectName]);
}

const LAYERS = {
  domain: { runLayer: (args) => runNodeTests('functions/domain', args) },
  mobile: { runLayer: (args) => runProcess(getBinaryPath('jest'), args, { cwd: path.join(ROOT_DIRECTORY, 'mobile') }) },
  rules: { needsBackend: true, runLayer: (args) => runNodeTests('functions/test/rules', args) },
  functions: { needsBackend: true, runLayer: (args) => runNodeTests('functions/test/server', args) },
  e2e: { needsBackend: true, runLayer: (args) => runPlaywright('e2e', args) },
  screenshots: { needsBackend: true, runLayer: (args) => runPlaywright('screenshots', args) },
};
const TEST_LAYER_NAMES = ['domain', 'mobile', 'rules', 'functions', 'e2e'];

await runScript(async () => {
  const [selection, ...args] = process.argv.slice(2);
  let isBackendRunning = Boolean(process.env.CUPSIDE_REUSE_BACKEND);
  for (const layerName of selection === 'all' ? TEST_LAYER_NAMES : [selection]) {
    const { needsBackend, runLayer } = LAYERS[layerName];
    console.log(`\n== ${layerName} ==`);
    if (needsBackend && !isBackendRunning) {
      await startBackend(readTestEnvironment());
      isBackendRunning = true;
    }
    await runLayer(args);
  }
  if (selection === 'all') await checkIndexes(readTestEnvironment());
});
