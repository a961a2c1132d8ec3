import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useMyTournamentsQuery } from '../../../queries/discover/myTournamentQueries.js';
import { PermissionBanner } from '../components/PermissionBanner.js';
import { TournamentPreferences } from '../components/TournamentPreferences.js';

export function NotificationPreferencesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyTournamentsQuery();
  return (
    <Screen>
      <Header title={t('notification.preferences.title')} />
      <QueryState query={query}>
        {({ currentEntries }) => (
          <PageScroll gap="xl" onRefresh={query.refetch}>
            <PermissionBanner />
            {currentEntries.map(({ tournament }) => (
              <TournamentPreferences key={tournament.id} tournament={tournament} />
            ))}
            {currentEntries.length === 0 && (
              <EmptyState
                icon="bell-outline"
                title={t('notification.preferences.emptyTitle')}
                message={t('notification.preferences.emptyMessage')}
                action={{
                  label: t('notification.preferences.discover'),
                  onPress: () => navigation.popTo('Home', { screen: 'Discover' }),
                }}
              />
            )}
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}
