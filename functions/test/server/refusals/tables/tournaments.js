import { buildTournamentParams } from '../../../../../dev/seed/tournaments.js';
import { ORGANIZERS_ONLY, OWNER_ONLY, REGISTERED_USERS_ONLY } from '../roles.js';

export const createTournament = { buildParams: () => buildTournamentParams(), refusedRoles: REGISTERED_USERS_ONLY };

export const updateTournament = {
  buildParams: ({ tournamentId }) => ({ tournamentId, changes: { town: 'Welbury' } }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const setTournamentStatus = {
  buildParams: ({ tournamentId }) => ({ tournamentId, transition: 'cancel' }),
  refusedRoles: OWNER_ONLY,
};

export const saveVenue = {
  buildParams: ({ tournamentId, venueId }) => ({ tournamentId, venueId, name: 'Mill Meadow', lat: 51.5, lng: 0 }),
  refusedRoles: ORGANIZERS_ONLY,
};

export const deleteVenue = {
  buildParams: ({ tournamentId, venueId }) => ({ tournamentId, venueId }),
  refusedRoles: ORGANIZERS_ONLY,
};
