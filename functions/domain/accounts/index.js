export * from './accountSchemas.js';
export * from './userNames.js';
