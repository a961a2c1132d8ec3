import { hasStarted, isTournamentOpen } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { ScheduleForm } from '../components/ScheduleForm.js';

export function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useOrganizerQuery(tournamentId);
  const openRoute = (name, params) => navigation.navigate(name, { tournamentId, ...params });

  function findEmptyState({ tournament, matches }) {
    if (!isTournamentOpen(tournament))
      return { title: t('schedule.empty.title'), message: t('errors.tournament-closed') };
    if (matches.length === 0) {
      const action = { label: t('competition.generation.title'), onPress: () => openRoute('GenerateFixtures') };
      return { title: t('schedule.empty.noFixturesTitle'), message: t('schedule.empty.noFixtures'), action };
    }
    return matches.every(hasStarted)
      ? { title: t('schedule.empty.title'), message: t('schedule.empty.allStarted') }
      : null;
  }

  function renderContent(data) {
    const emptyState = findEmptyState(data);
    if (!emptyState) return <ScheduleForm data={data} openRoute={openRoute} onRefresh={query.refetch} />;
    return (
      <PageScroll onRefresh={query.refetch}>
        <EmptyState
          icon="calendar-clock"
          action={{ label: t('competition.qualifiers.goBack'), onPress: () => navigation.goBack() }}
          {...emptyState}
        />
      </PageScroll>
    );
  }

  return (
    <Screen>
      <Header title={t('schedule.title')} subtitle={query.data?.tournament.name} />
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
