import { combineQueries } from '../core/combineQueries.js';
import { useMatchesQuery, useMatchRecordQuery } from '../tournament/matchQueries.js';
import { useTeamsByIdQuery, useTournamentQuery, useVenuesByIdQuery } from '../tournament/tournamentQueries.js';
import { useMatchRosterQuery } from './useMatchRosterQuery.js';

/** One match's `record`, which is `null` if the match no longer exists, with the tournament data that describes it. */
export function useMatchDetailQuery(tournamentId, matchId) {
  const recordQuery = useMatchRecordQuery(tournamentId, matchId);
  return combineQueries({
    tournament: useTournamentQuery(tournamentId),
    record: recordQuery,
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    rosterById: useMatchRosterQuery(tournamentId, recordQuery.data),
  });
}
