export { recomputeStats } from './recomputeStats.js';
