import { getQualificationStatus, hasResult, listLeagueMatches } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { combineQueries } from '../../../queries/core/combineQueries.js';
import { useMatchesQuery } from '../../../queries/tournament/matchQueries.js';
import { useStandingsQuery } from '../../../queries/tournament/statsQueries.js';
import { useTeamsByIdQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { QualifiersForm } from '../components/QualifiersForm.js';

const UNAVAILABLE_ICONS = { none: 'tournament', pending: 'timer-sand', locked: 'lock-outline' };

export function QualifiersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const tournament = useTournamentQuery(tournamentId).data;
  const query = combineQueries({
    matches: useMatchesQuery(tournamentId),
    standingsRows: useStandingsQuery(tournamentId),
    teamsById: useTeamsByIdQuery(tournamentId),
  });

  function renderContent(data) {
    const status = getQualificationStatus(data);
    if (!(status in UNAVAILABLE_ICONS)) {
      return <QualifiersForm {...data} tournamentId={tournamentId} status={status} onRefresh={query.refetch} />;
    }
    const openMatchCount = listLeagueMatches(data.matches).filter((match) => !hasResult(match)).length;
    return (
      <PageScroll onRefresh={query.refetch}>
        <EmptyState
          icon={UNAVAILABLE_ICONS[status]}
          title={t(`competition.qualifiers.${status}.title`, { count: openMatchCount })}
          message={t(`competition.qualifiers.${status}.message`)}
          action={{ label: t('competition.qualifiers.goBack'), onPress: () => navigation.goBack() }}
        />
      </PageScroll>
    );
  }

  return (
    <Screen>
      <Header title={t('competition.qualifiers.title')} subtitle={tournament?.name} />
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
