import { combineQueries, mapQuery } from '../core/combineQueries.js';
import { useMatchesQuery, useMatchRecordQuery } from '../tournament/matchQueries.js';
import {
  useRosterByIdQuery,
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../tournament/tournamentQueries.js';

function buildMatchData({ record: { match, events }, ...tournamentData }) {
  const { teamsById } = tournamentData;
  return {
    ...tournamentData,
    match,
    events,
    homeTeam: teamsById.get(match.homeTeamId),
    awayTeam: teamsById.get(match.awayTeamId),
  };
}

/** One match with everything that editing it needs, or `null` if the match no longer exists. */
export function useMatchManagementQuery(tournamentId, matchId) {
  const query = combineQueries({
    tournament: useTournamentQuery(tournamentId),
    record: useMatchRecordQuery(tournamentId, matchId),
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    rosterById: useRosterByIdQuery(tournamentId),
  });
  return mapQuery(query, query.data?.record && buildMatchData(query.data));
}
