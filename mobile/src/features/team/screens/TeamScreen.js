import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useTeamRosterQuery } from '../../../queries/team/useTeamRosterQuery.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { usePlayerStatsQuery, useStandingsQuery } from '../../../queries/tournament/statsQueries.js';
import {
  useTeamsByIdQuery,
  useTournamentQuery,
  useVenuesByIdQuery,
} from '../../../queries/tournament/tournamentQueries.js';
import { TeamDetails } from '../components/TeamDetails.js';

export function TeamScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId, teamId } = route.params;
  const query = combineQueries({
    tournament: useTournamentQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
    venuesById: useVenuesByIdQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
    rosterEntries: useTeamRosterQuery(tournamentId, teamId),
    standingsRows: useStandingsQuery(tournamentId),
    playerStats: usePlayerStatsQuery(tournamentId),
  });
  const team = query.data?.teamsById.get(teamId);

  if (team && query.error?.code !== 'permission-denied') {
    return (
      <Screen>
        <TeamDetails team={team} query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('team.title')} />
      <QueryState query={query}>
        {() => (
          <PageScroll onRefresh={query.refetch}>
            <EmptyState
              icon="shield-off-outline"
              title={t('team.notFoundTitle')}
              message={t('errors.team-not-found')}
              action={{ label: t('team.goBack'), onPress: () => navigation.goBack() }}
            />
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}
