export { previewSchedule } from './previewSchedule.js';
export { saveSchedule } from './saveSchedule.js';
export { shiftMatches } from './shiftMatches.js';
