import { ACTIVE_USERS_ONLY } from '../roles.js';

export const getTournamentPreview = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: ACTIVE_USERS_ONLY,
};
