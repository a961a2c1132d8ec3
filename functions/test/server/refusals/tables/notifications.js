import { ACTIVE_USERS_ONLY, ORGANIZERS_ONLY } from '../roles.js';

export const postAnnouncement = {
  buildParams: ({ tournamentId }) => ({ tournamentId, announcementId: 'announcement-1', text: 'Bring both kits.' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const deleteAnnouncement = {
  buildParams: ({ tournamentId }) => ({ tournamentId, announcementId: 'announcement-1' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const registerPushToken = { buildParams: () => ({ token: 'token-1' }), refusedRoles: ACTIVE_USERS_ONLY };

export const unregisterPushToken = {
  buildParams: () => ({ token: 'token-1' }),
  refusedRoles: { signedOut: 'sign-in-required', deleted: 'sign-in-required' },
};
