export { activateCaptaincyClaims } from './activateCaptaincyClaims.js';
export { mergeGuest } from './mergeGuest.js';
export { mergePlayerEvents } from './mergePlayerEvents.js';
export { moderateMedia } from './moderateMedia.js';
export { recomputeStats } from './recomputeStats.js';
export { removeMediaFiles } from './removeMediaFiles.js';
export { syncProfileCopies } from './syncProfileCopies.js';
