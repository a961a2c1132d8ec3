import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const SAMPLES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/samples');
export const WEB_EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'web');

export const getBinaryPath = (name) => path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
