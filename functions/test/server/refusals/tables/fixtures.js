import { ORGANIZERS_ONLY } from '../roles.js';

export const generateFixtures = {
  buildParams: ({ tournamentId, teams }) => ({ tournamentId, teamIds: teams.map(({ id }) => id) }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const confirmQualifiers = {
  buildParams: ({ tournamentId, teams }) => ({ tournamentId, teamIds: teams.map(({ id }) => id), expectedRanks: [] }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const setBanRules = {
  buildParams: ({ tournamentId }) => ({ tournamentId, banRules: { redCardBanLength: 1, yellowCardLimit: 3 } }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const setPointsAdjustment = {
  buildParams: ({ tournamentId, teamId }) => ({
    tournamentId,
    teamId,
    pointsAdjustment: { points: -3, reason: 'Ineligible player' },
  }),
  refusedRoles: ORGANIZERS_ONLY,
};
