import { ACTIVE_USERS_ONLY, MEMBERS_ONLY, ORGANIZERS_ONLY, OWNER_ONLY } from '../roles.js';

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

export const listMembers = {
  buildParams: ({ tournamentId }) => ({ tournamentId, state: 'approved', isRegisteredOnly: false, searchText: '' }),
  refusedRoles: ORGANIZERS_ONLY,
};

const buildTargetParams = (role) => (fixture) => ({
  tournamentId: fixture.tournamentId,
  userId: fixture.clients[role].userId,
});

export const promoteMember = { buildParams: buildTargetParams('member'), refusedRoles: OWNER_ONLY };

export const demoteMember = { buildParams: buildTargetParams('coOrganizer'), refusedRoles: OWNER_ONLY };

export const transferOwnership = { buildParams: buildTargetParams('coOrganizer'), refusedRoles: OWNER_ONLY };

export const restoreMember = { buildParams: buildTargetParams('removed'), refusedRoles: ORGANIZERS_ONLY };

export const removeMember = {
  buildParams: (fixture) => ({ ...buildTargetParams('member')(fixture), revokesUsedLink: false }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const mergePlayer = {
  buildParams: (fixture) => ({ ...buildTargetParams('member')(fixture), playerId: fixture.playerId }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const leaveTournament = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: { ...MEMBERS_ONLY, organizer: 'transfer-required' },
};
