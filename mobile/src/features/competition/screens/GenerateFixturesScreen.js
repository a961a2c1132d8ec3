import { findGenerationError } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { useTeamsQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { GenerationForm } from '../components/GenerationForm.js';
import { GenerationUnavailable } from '../components/GenerationUnavailable.js';

export function GenerateFixturesScreen({ route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const tournamentQuery = useTournamentQuery(tournamentId);
  const query = combineQueries({
    tournament: tournamentQuery,
    teams: useTeamsQuery(tournamentId),
    matches: useMatchesQuery(tournamentId),
  });

  function renderContent({ tournament, teams, matches }) {
    const activeTeams = teams.filter((team) => !team.isWithdrawn);
    const error = findGenerationError({ tournament, teamIds: activeTeams.map((team) => team.id), matches });
    const props = { tournament, matches, onRefresh: query.refetch };
    return error ? (
      <GenerationUnavailable {...props} error={error} teams={teams} />
    ) : (
      <GenerationForm {...props} teams={activeTeams} />
    );
  }

  return (
    <Screen>
      <Header title={t('competition.generation.title')} subtitle={tournamentQuery.data?.name} />
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
