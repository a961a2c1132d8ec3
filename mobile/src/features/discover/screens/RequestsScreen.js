import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { Text } from '../../../components/Text.js';
import { useDecideRequestsMutation, usePendingRequestsQuery } from '../../../queries/discover/requestQueries.js';
import { useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';
import { spacing } from '../../../theme/tokens.js';
import { RequestRow } from '../components/RequestRow.js';

export function RequestsScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const query = usePendingRequestsQuery(tournamentId);
  const tournament = useTournamentQuery(tournamentId).data;
  const decision = useDecideRequestsMutation();
  const [decidingUserIds, setDecidingUserIds] = useState([]);
  const userIds = query.data?.map(({ userId }) => userId) ?? [];

  async function decideRequests(selectedUserIds, state) {
    setDecidingUserIds((ids) => [...ids, ...selectedUserIds]);
    try {
      const { decidedCount } = await decision.mutateAsync({ tournamentId, userIds: selectedUserIds, state });
      showToast(t(`discover.requests.${decidedCount > 0 ? state : 'alreadyDecided'}`, { count: decidedCount }));
    } catch (error) {
      showErrorToast(error);
    }
    setDecidingUserIds((ids) => ids.filter((id) => !selectedUserIds.includes(id)));
  }

  return (
    <Screen>
      <Header title={t('discover.requests.title')} subtitle={tournament?.name} />
      <QueryState query={query}>
        {(requests) => (
          <PageList
            data={requests}
            extraData={decidingUserIds}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              <RequestRow
                request={item}
                isDeciding={decidingUserIds.includes(item.userId)}
                onDecide={(state) => decideRequests([item.userId], state)}
              />
            )}
            ListHeaderComponentStyle={styles.listHeader}
            ListHeaderComponent={
              requests.length > 0 ? (
                <Section title={t('discover.requests.count', { count: requests.length })}>
                  <Text variant="detail" color="textSecondary">
                    {t('discover.requests.explanation')}
                  </Text>
                </Section>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="account-check-outline"
                title={t('discover.requests.emptyTitle')}
                message={t('discover.requests.emptyMessage')}
                action={{
                  label: t('discover.requests.invite'),
                  icon: 'link-variant',
                  onPress: () => navigation.navigate('Links', { tournamentId }),
                }}
              />
            }
          />
        )}
      </QueryState>
      {userIds.length > 1 && (
        <Footer>
          <Button
            icon="check-all"
            label={t('discover.requests.approveAll', { count: userIds.length })}
            isLoading={decidingUserIds.length >= userIds.length}
            onPress={() => decideRequests(userIds, 'approved')}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: spacing.sm } });
