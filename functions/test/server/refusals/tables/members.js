import { ACTIVE_USERS_ONLY, ORGANIZERS_ONLY } from '../roles.js';

export const requestAccess = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: { ...ACTIVE_USERS_ONLY, denied: 'request-too-soon', removed: 'member-removed' },
};

export const decideAccessRequests = {
  buildParams: ({ tournamentId, clients }) => ({ tournamentId, userIds: [clients.pending.userId], state: 'approved' }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const withdrawAccessRequest = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: ACTIVE_USERS_ONLY,
};
