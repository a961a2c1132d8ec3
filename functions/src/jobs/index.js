export { recomputeStats } from './recomputeStats.js';
export { syncProfileCopies } from './syncProfileCopies.js';
