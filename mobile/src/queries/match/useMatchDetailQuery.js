import { combineQueries } from '../core/combineQueries.js';
import { useMatchesQuery, useMatchRecordQuery } from '../tournament/matchQueries.js';
import {
  useRosterByIdQuery,
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../tournament/tournamentQueries.js';

/** One match's `record`, which is `null` if the match no longer exists, with the tournament data that describes it. */
export function useMatchDetailQuery(tournamentId, matchId) {
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    record: useMatchRecordQuery(tournamentId, matchId),
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    rosterById: useRosterByIdQuery(tournamentId),
  });
}
