export { acceptCommunityRules } from './acceptCommunityRules.js';
export { createReport } from './createReport.js';
export { listBlockedUsers } from './listBlockedUsers.js';
export { listRosterPhotos } from './listRosterPhotos.js';
