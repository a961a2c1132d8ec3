import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchRosterQuery } from '../../../queries/match/useMatchRosterQuery.js';
import { useShareableDataQuery } from '../../../queries/share/shareQueries.js';
import { useMatchRecordQuery } from '../../../queries/tournament/matchQueries.js';
import { PosterScreen } from '../components/PosterScreen.js';
import { ResultPoster } from '../components/ResultPoster.js';

export function ShareMatchScreen({ route }) {
  const { tournamentId, matchId } = route.params;
  const recordQuery = useMatchRecordQuery(tournamentId, matchId);
  const query = combineQueries({
    data: useShareableDataQuery(tournamentId),
    record: recordQuery,
    rosterById: useMatchRosterQuery(tournamentId, recordQuery.data),
  });
  return (
    <PosterScreen
      query={query}
      renderPoster={({ data, record, rosterById }) =>
        record && <ResultPoster data={{ ...data, rosterById }} record={record} onRefresh={query.refetch} />
      }
    />
  );
}
