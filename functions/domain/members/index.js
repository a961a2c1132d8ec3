export * from './memberRules.js';
export * from './memberSearch.js';
export * from './playerMerge.js';
