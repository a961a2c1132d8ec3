import { ORGANIZERS_ONLY } from '../roles.js';

export const generateFixtures = {
  buildParams: ({ tournamentId, teams }) => ({ tournamentId, teamIds: teams.map(({ id }) => id) }),
  refusedRoles: ORGANIZERS_ONLY,
};
