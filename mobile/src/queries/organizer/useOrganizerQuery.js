import { combineQueries } from '../core/combineQueries.js';
import { useMatchesQuery } from '../tournament/matchQueries.js';
import {
  useRosterQuery,
  useTeamsByIdQuery,
  useTeamsQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
  useVenuesQuery,
} from '../tournament/tournamentQueries.js';

/** All that an organizer's phone holds of a tournament, with queued edits applied. */
export function useOrganizerQuery(tournamentId) {
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    teams: useTeamsQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    rosterEntries: useRosterQuery(tournamentId),
    venues: useVenuesQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
  });
}
