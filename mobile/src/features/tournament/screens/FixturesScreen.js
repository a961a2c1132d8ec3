import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { useMyTeamId, useTeamsByIdQuery, useVenuesByIdQuery } from '../../../queries/tournament/tournamentQueries.js';

export function FixturesScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const myTeamId = useMyTeamId(tournamentId);
  const query = combineQueries({
    matches: useMatchesQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
  });
  return (
    <QueryState query={query}>
      {({ matches, teamsById, venuesById }) => (
        <PageList
          onRefresh={query.refetch}
          data={matches}
          renderItem={({ item: match }) => (
            <MatchCard
              match={match}
              homeTeam={teamsById.get(match.homeTeamId)}
              awayTeam={teamsById.get(match.awayTeamId)}
              venue={venuesById.get(match.venueId)}
              myTeamId={myTeamId}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-month-outline"
              title={t('tournament.fixtures.emptyTitle')}
              message={t('tournament.fixtures.emptyMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
