import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import {
  useRosterByIdQuery,
  useTeamsByIdQuery,
  useTournamentQuery,
} from '../../../queries/tournament/tournamentQueries.js';
import { BanSection } from '../components/BanSection.js';
import { PointsAdjustmentSection } from '../components/PointsAdjustmentSection.js';

export function DisciplineScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const tournamentQuery = useTournamentQuery(tournamentId);
  const query = combineQueries({
    tournament: tournamentQuery,
    teamsById: useTeamsByIdQuery(tournamentId),
    rosterById: useRosterByIdQuery(tournamentId),
    // Bans are derived from the match records, so the screen waits for them and refreshes them.
    matches: useMatchesQuery(tournamentId),
  });
  return (
    <Screen>
      <Header title={t('competition.discipline.title')} subtitle={tournamentQuery.data?.name} />
      <QueryState query={query}>
        {({ tournament, teamsById, rosterById }) => (
          <PageScroll onRefresh={query.refetch}>
            <BanSection {...{ tournament, teamsById, rosterById }} />
            {tournament.format === 'league' && teamsById.size > 0 && (
              <PointsAdjustmentSection {...{ tournament, teamsById }} />
            )}
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}
