import { ACTIVE_USERS_ONLY } from '../roles.js';

export const getTournamentPreview = {
  buildParams: ({ tournamentId }) => ({ tournamentId }),
  refusedRoles: ACTIVE_USERS_ONLY,
};

export const findNearbyTournaments = {
  buildParams: () => ({ lat: 51.48, lng: -0.01 }),
  refusedRoles: ACTIVE_USERS_ONLY,
};
