import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, getBinaryPath, MOBILE_DIRECTORY, ROOT_DIRECTORY } from './directories.js';
import { EXPO_VARIABLES } from './expo.js';
import { listOutdatedFiles, PLATFORMS } from './nativeProjects.js';
import { runProcess, runScript } from './processes.js';

const EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native');
const HERMESC_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin' };
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);
const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|e2e|mobile\/test|functions\/(src|test))\//;

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const formatFileSize = (file) => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

async function checkProjects() {
  const outdatedFiles = await listOutdatedFiles();
  if (outdatedFiles.length > 0) {
    throw new Error(`These files differ from app.json; run npm run generate:native.\n${outdatedFiles.join('\n')}`);
  }
  console.log('android/ and ios/ match app.json.');
}

/** `verify` only warns of a duplicate native module, and exits with 0. */
function checkAutolinking() {
  for (const platform of ['android', 'apple']) {
    const args = ['verify', '--platform', platform, '--json'];
    const { duplicates } = JSON.parse(
      execFileSync(getBinaryPath('expo-modules-autolinking'), args, { cwd: MOBILE_DIRECTORY }),
    );
    if (duplicates.length > 0) {
      throw new Error(`platform=${platform} links duplicate modules: ${duplicates.map(({ name }) => name).join(', ')}`);
    }
  }
  console.log('Autolinking finds one copy of each native module.');
}

function exportBundles() {
  const args = ['export', '--no-bytecode', '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  return runProcess(getBinaryPath('expo'), args, {
    cwd: MOBILE_DIRECTORY,
    env: EXPO_VARIABLES,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkSources(platform, bundleFile) {
  const { sources } = readJson(`${bundleFile}.map`);
  // Also proves that source paths are relative to the repository, as the pattern assumes.
  if (!sources.includes('/mobile/index.js')) throw new Error(`The platform=${platform} bundle lacks /mobile/index.js.`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The platform=${platform} bundle contains development modules:\n${unshippedSources.join('\n')}`);
  }
}

async function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
  const bundleFile = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(platform, bundleFile);
  await runProcess(HERMESC_PATH, ['-emit-binary', '-O0', '-w', '-out', `${bundleFile}.hbc`, bundleFile]);
  console.log(`${platform}: ${formatFileSize(bundleFile)} of JavaScript, no development module, compiles with Hermes.`);
}

await runScript(async () => {
  await checkProjects();
  checkAutolinking();
  await exportBundles();
  for (const platform of PLATFORMS) await checkBundle(platform);
});
