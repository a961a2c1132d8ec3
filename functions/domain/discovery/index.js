export * from './accessRequests.js';
export * from './findUpcomingMatch.js';
export * from './nearbySearch.js';
