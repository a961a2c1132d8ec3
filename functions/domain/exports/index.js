export * from './formatCsv.js';
export * from './formatTeamCalendar.js';
