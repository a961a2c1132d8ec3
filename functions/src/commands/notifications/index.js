export { deleteAnnouncement } from './deleteAnnouncement.js';
export { postAnnouncement } from './postAnnouncement.js';
export { registerPushToken } from './registerPushToken.js';
export { unregisterPushToken } from './unregisterPushToken.js';
