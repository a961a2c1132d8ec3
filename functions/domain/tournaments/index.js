export * from './tournamentSchemas.js';
export * from './tournamentStatus.js';
export * from './rosterEntry.js';
