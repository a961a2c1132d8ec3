import { useNavigation } from '@react-navigation/native';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useUnsentEdits } from '../queue/useUnsentEdits.js';
import { useRequireRegistration } from '../session/useRequireRegistration.js';

/**
 * Returns `openReport({ targetType, targetId, tournamentId, userId, name })`, which leads a guest through Register first.
 * `name` is the tournament's, or that of the user `userId`, whom the screen then offers to block.
 */
export function useOpenReport() {
  const navigation = useNavigation();
  const requireRegistration = useRequireRegistration();
  return (params) => requireRegistration(() => navigation.navigate('Report', params));
}

export function useHasWaitingReport() {
  return useUnsentEdits().waitingEntries.some(({ commandName }) => commandName === 'createReport');
}

/** Returns `sendReport({ target, reason, note })`, which resolves once storage holds the report. */
export function useSendReport() {
  const { enqueueCommand } = useQueuedEdits();
  return (params) =>
    enqueueCommand({
      commandName: 'createReport',
      params,
      label: { key: `moderation.report.titles.${params.target.targetType}` },
    });
}
