export { activateCaptaincyClaims } from './activateCaptaincyClaims.js';
export { moderateMedia } from './moderateMedia.js';
export { mergePlayerEvents } from './mergePlayerEvents.js';
export { recomputeStats } from './recomputeStats.js';
export { removeMediaFiles } from './removeMediaFiles.js';
export { syncProfileCopies } from './syncProfileCopies.js';
