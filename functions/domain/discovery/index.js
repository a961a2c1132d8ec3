export * from './accessRequests.js';
export * from './nearbySearch.js';
