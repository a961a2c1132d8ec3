import { mapQuery } from '../core/combineQueries.js';
import { useMatchDetailQuery } from './useMatchDetailQuery.js';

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
  const query = useMatchDetailQuery(tournamentId, matchId);
  return mapQuery(query, query.data?.record && buildMatchData(query.data));
}
