import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useShareableDataQuery } from '../../../queries/share/shareQueries.js';
import { useMatchRecordQuery } from '../../../queries/tournament/matchQueries.js';
import { PosterScreen } from '../components/PosterScreen.js';
import { ResultPoster } from '../components/ResultPoster.js';

export function ShareMatchScreen({ route }) {
  const { tournamentId, matchId } = route.params;
  const query = combineQueries({
    data: useShareableDataQuery(tournamentId),
    record: useMatchRecordQuery(tournamentId, matchId),
  });
  return (
    <PosterScreen
      query={query}
      renderPoster={({ data, record }) =>
        record && <ResultPoster data={data} record={record} onRefresh={query.refetch} />
      }
    />
  );
}
