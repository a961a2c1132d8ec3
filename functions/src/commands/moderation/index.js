export { acceptCommunityRules } from './acceptCommunityRules.js';
export { applyModerationAction } from './applyModerationAction.js';
export { createReport } from './createReport.js';
export { getModerationQueues } from './getModerationQueues.js';
export { listBlockedUsers } from './listBlockedUsers.js';
export { listRosterPhotos } from './listRosterPhotos.js';
