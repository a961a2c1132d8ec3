export * from './announcements.js';
export * from './describeNotification.js';
export * from './i18n/en.js';
export * from './i18n/es.js';
export * from './i18n/it.js';
export * from './notificationRules.js';
export * from './notificationTypes.js';
