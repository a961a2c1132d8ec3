export * from './tournamentSchemas.js';
export * from './tournamentStatus.js';
export * from './rosterEntry.js';
export * from './matchDay.js';
export * from './setupProgress.js';
export * from './tournamentEdits.js';
export * from './venueRules.js';
