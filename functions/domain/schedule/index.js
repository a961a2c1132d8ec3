export * from './assignMatchSlots.js';
export * from './matchDates.js';
export * from './planSchedule.js';
export * from './scheduleOptions.js';
export * from './shiftMatches.js';
