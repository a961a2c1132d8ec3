import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useMatchManagementQuery } from '../../../queries/match/useMatchManagementQuery.js';
import { MatchConsole } from '../components/MatchConsole.js';

export function MatchManagementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tournamentId, matchId } = route.params;
  const query = useMatchManagementQuery(tournamentId, matchId);
  return (
    <Screen>
      {!query.data && <Header title={t('match.title')} isCentered />}
      <QueryState query={query} hasStaleBanner={false}>
        {(matchData) =>
          matchData ? (
            <MatchConsole key={matchId} matchData={matchData} query={query} />
          ) : (
            <PageScroll onRefresh={query.refetch}>
              <EmptyState
                icon="calendar-remove-outline"
                title={t('match.missing.title')}
                message={t('match.missing.message')}
                action={{ label: t('match.missing.action'), onPress: () => navigation.goBack() }}
              />
            </PageScroll>
          )
        }
      </QueryState>
    </Screen>
  );
}
