export * from './accountSchemas.js';
export * from './playerTotals.js';
export * from './userNames.js';
