import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, getBinaryPath, MOBILE_DIRECTORY } from './directories.js';
import { EXPO_VARIABLES } from './expo.js';
import { runProcess } from './processes.js';

export const PLATFORMS = ['android', 'ios'];
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_DIRECTORY = path.join(CACHE_DIRECTORY, 'prebuild');
// `pod install` rewrites this file and prebuild gives it random object IDs, so only its presence is compared.
const XCODE_PROJECT_FILE = 'project.pbxproj';

/** Prebuild runs on a copy, because it also edits package.json and deletes the existing projects. */
async function runPrebuild() {
  rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
  }
  await runProcess(getBinaryPath('expo'), ['prebuild', '--no-install'], {
    cwd: PREBUILD_DIRECTORY,
    env: { ...EXPO_VARIABLES, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listGeneratedFiles() {
  return PLATFORMS.flatMap((platform) =>
    readdirSync(path.join(PREBUILD_DIRECTORY, platform), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(PREBUILD_DIRECTORY, path.join(entry.parentPath, entry.name))),
  );
}

function listTrackedFiles() {
  const output = execFileSync('git', ['ls-files', '-z', ...PLATFORMS], { cwd: MOBILE_DIRECTORY, encoding: 'utf8' });
  return output.split('\0').filter(Boolean);
}

/** Prebuild also writes files that its own .gitignore keeps out of a clone. */
function listIgnoredFiles(files) {
  const { stdout } = spawnSync('git', ['check-ignore', '-z', '--stdin'], {
    cwd: MOBILE_DIRECTORY,
    input: files.join('\0'),
    encoding: 'utf8',
  });
  return stdout.split('\0');
}

function isUpToDate(file) {
  const copies = [MOBILE_DIRECTORY, PREBUILD_DIRECTORY].map((directory) => path.join(directory, file));
  if (!copies.every(existsSync)) return false;
  return path.basename(file) === XCODE_PROJECT_FILE || readFileSync(copies[0]).equals(readFileSync(copies[1]));
}

/** The files of android/ and ios/ that differ from what app.json generates. */
export async function listOutdatedFiles() {
  await runPrebuild();
  const files = [...new Set([...listGeneratedFiles(), ...listTrackedFiles()])];
  const ignoredFiles = listIgnoredFiles(files);
  return files.filter((file) => !ignoredFiles.includes(file) && !isUpToDate(file));
}

export async function writeNativeProjects() {
  await runPrebuild();
  for (const platform of PLATFORMS) {
    const outputDirectory = path.join(MOBILE_DIRECTORY, platform);
    rmSync(outputDirectory, { recursive: true, force: true });
    cpSync(path.join(PREBUILD_DIRECTORY, platform), outputDirectory, { recursive: true });
  }
}
