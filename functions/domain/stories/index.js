export * from './mediaRules.js';
export * from './storyOrder.js';
