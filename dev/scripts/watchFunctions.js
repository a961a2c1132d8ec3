import { utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './directories.js';

/** The emulator reloads only on a change in its own source directory, so a change in functions/ touches the entry. */
export function watchFunctions() {
  const entryFile = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
  for (const directory of ['functions/src', 'functions/domain']) {
    watch(path.join(ROOT_DIRECTORY, directory), { recursive: true }, () =>
      utimesSync(entryFile, new Date(), new Date()),
    ).on('error', (error) => console.warn(`Watching directory=${directory} failed with errorCode=${error.code}.`));
  }
}
