export * from './accountSchemas.js';
export * from './planOwnerDeletion.js';
export * from './playerTotals.js';
export * from './userNames.js';
