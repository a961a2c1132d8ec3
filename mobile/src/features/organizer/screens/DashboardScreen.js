import { isTournamentOpen } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { formatDateRange } from '../../../i18n/formatDates.js';
import { usePendingRequestsQuery } from '../../../queries/discover/requestQueries.js';
import { useOrganizerQuery } from '../../../queries/organizer/useOrganizerQuery.js';
import { AttentionList } from '../components/dashboard/AttentionList.js';
import { DashboardMenu } from '../components/dashboard/DashboardMenu.js';
import { ManageTiles } from '../components/dashboard/ManageTiles.js';
import { MatchDay } from '../components/dashboard/MatchDay.js';
import { SetupCard } from '../components/dashboard/SetupCard.js';
import { ShiftActions } from '../components/shift/ShiftActions.js';
import { useAttentionItems } from '../hooks/useAttentionItems.js';
import { useManageTiles } from '../hooks/useManageTiles.js';
import { useStatusChange } from '../hooks/useStatusChange.js';

function DashboardContent({ data, openRoute, refetchData }) {
  const { t } = useTranslation();
  const { tournament } = data;
  // Requests need a connection anyway, so the dashboard does not wait for them.
  const requestsQuery = usePendingRequestsQuery(tournament.id);
  const requests = requestsQuery.data;
  const { transitions, requestTransition } = useStatusChange(data);
  const attentionItems = useAttentionItems({ data, requests, openRoute, onFinish: () => requestTransition('finish') });
  const tiles = useManageTiles({ data, requests, openRoute });
  const isOpen = isTournamentOpen(tournament);

  return (
    <PageScroll onRefresh={() => Promise.all([refetchData(), requestsQuery.refetch()])}>
      {!isOpen && (
        <Banner
          tone={tournament.status === 'finished' ? 'success' : 'warning'}
          icon={tournament.status === 'finished' ? 'flag-checkered' : 'cancel'}
          title={t(`organizer.dashboard.closedTitle.${tournament.status}`)}
          message={t('organizer.dashboard.closedMessage')}
          action={
            transitions.includes('reopen') && {
              label: t('organizer.dashboard.reopen'),
              onPress: () => requestTransition('reopen'),
            }
          }
        />
      )}
      <AttentionList items={attentionItems} />
      {isOpen && <SetupCard data={data} openRoute={openRoute} />}
      {isOpen && <MatchDay data={data} groupNames={['live', 'today', 'overdue']} openRoute={openRoute} />}
      <ManageTiles tiles={tiles} />
      {isOpen && <ShiftActions data={data} />}
      {isOpen && <MatchDay data={data} groupNames={['next']} openRoute={openRoute} />}
    </PageScroll>
  );
}

export function DashboardScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tournamentId } = route.params;
  const query = useOrganizerQuery(tournamentId);
  const tournament = query.data?.tournament;
  const openRoute = (name, params) => navigation.navigate(name, { tournamentId, ...params });

  return (
    <Screen>
      <Header
        variant="band"
        title={tournament?.name ?? t('organizer.dashboard.title')}
        subtitle={
          tournament && t(`organizer.dashboard.subtitle.${tournament.status}`, { dates: formatDateRange(tournament) })
        }
        actions={
          <>
            <IconButton
              icon="eye-outline"
              variant="onAccent"
              label={t('organizer.dashboard.viewAsMember')}
              onPress={() => openRoute('Tournament')}
            />
            {query.data && <DashboardMenu data={query.data} openRoute={openRoute} />}
          </>
        }
      />
      <QueryState query={query}>
        {(data) => <DashboardContent data={data} openRoute={openRoute} refetchData={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
