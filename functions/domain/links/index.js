export * from './captaincyClaims.js';
export * from './linkLists.js';
export * from './linkRules.js';
export * from './linkUrls.js';
export * from './planRedemption.js';
