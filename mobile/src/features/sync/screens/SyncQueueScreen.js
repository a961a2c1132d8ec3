import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../adapters/useIsOnline.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { PageList } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { Section } from '../../../components/Section.js';
import { useSendingCommandId } from '../../../queries/queue/useQueueState.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { RefusedGroup } from '../components/RefusedGroup.js';
import { SyncSummary } from '../components/SyncSummary.js';
import { WaitingGroup } from '../components/WaitingGroup.js';
import { groupEntries } from '../groupEntries.js';

function EntryGroup({ group, sendingCommandId }) {
  const { t } = useTranslation();
  const card = group.entries.some(({ status }) => status === 'refused') ? (
    <RefusedGroup group={group} />
  ) : (
    <WaitingGroup group={group} sendingCommandId={sendingCommandId} />
  );
  if (!group.isFirstOfTournament) return card;
  return <Section title={group.entries[0].names?.tournamentName ?? t('sync.otherEdits')}>{card}</Section>;
}

export function SyncQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const { queue } = useSession();
  const isOnline = useIsOnline();
  const sendingCommandId = useSendingCommandId();
  const unsentEdits = useUnsentEdits();
  const waitingCount = unsentEdits.waitingEntries.length;

  return (
    <Screen>
      <Header title={t('sync.title')} />
      <PageList
        gap="md"
        onRefresh={queue.retryNow}
        data={groupEntries(unsentEdits)}
        renderItem={({ item }) => <EntryGroup group={item} sendingCommandId={isOnline ? sendingCommandId : null} />}
        ListHeaderComponent={
          waitingCount > 0 ? <SyncSummary waitingCount={waitingCount} onRetry={queue.retryNow} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
            action={{ label: t('sync.done'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
