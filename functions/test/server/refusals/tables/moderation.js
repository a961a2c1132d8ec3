import { MEMBERS_ONLY, MODERATORS_ONLY, REGISTERED_USERS_ONLY } from '../roles.js';

export const acceptCommunityRules = { buildParams: () => ({}), refusedRoles: REGISTERED_USERS_ONLY };

export const createReport = {
  buildParams: ({ tournamentId }) => ({
    target: { targetType: 'tournament', targetId: tournamentId },
    reason: 'spam',
    note: '',
  }),
  refusedRoles: REGISTERED_USERS_ONLY,
};

export const listBlockedUsers = { buildParams: () => ({}), refusedRoles: REGISTERED_USERS_ONLY };

export const listRosterPhotos = {
  buildParams: ({ tournamentId, playerId }) => ({ tournamentId, playerIds: [playerId] }),
  refusedRoles: MEMBERS_ONLY,
};

export const getModerationQueues = { buildParams: () => ({}), refusedRoles: MODERATORS_ONLY };

export const applyModerationAction = {
  buildParams: ({ tournamentId }) => ({
    actionName: 'hideTournament',
    target: { targetType: 'tournament', targetId: tournamentId },
  }),
  refusedRoles: MODERATORS_ONLY,
};
