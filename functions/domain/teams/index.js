export * from './createTeam.js';
export * from './planTeamDeletion.js';
export * from './previewWithdrawal.js';
export * from './rosterRules.js';
export * from './seeding.js';
export * from './summarizeTeamResults.js';
export * from './teamFixtures.js';
export * from './teamPermissions.js';
