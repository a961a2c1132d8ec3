export * from './mediaRules.js';
export * from './storyOrder.js';
export * from './storyVisibility.js';
