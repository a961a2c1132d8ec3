export * from './computePlayerStats.js';
export * from './computeStandings.js';
export * from './generateKnockoutFixtures.js';
export * from './generateLeagueFixtures.js';
export * from './planFixtures.js';
