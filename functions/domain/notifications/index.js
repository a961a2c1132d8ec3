export * from './announcements.js';
export * from './describeNotification.js';
export * from './i18n/en.js';
export * from './notificationRules.js';
export * from './notificationTypes.js';
