import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/Dialog.js';
import { useToast } from '../../components/overlay/Toast.js';
import { useQueuedEdits } from '../../queries/queue/useQueuedEdits.js';
import { useReapplicationPlan, useReloadTournamentMutation } from '../../queries/queue/useReapplicationPlan.js';

const listCommandIds = (entries) => entries.map(({ commandId }) => commandId);

/** The choices for a group with a refused edit. A conflict offers `confirmReapply` only after `reloadTournament`. */
export function useGroupDecision({ tournamentId, matchId, resolvableEntries, problem }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { discardEdits, reapplyEdits } = useQueuedEdits();
  const reloadMutation = useReloadTournamentMutation();
  const commandIds = listCommandIds(resolvableEntries);
  const plan = useReapplicationPlan({ tournamentId, matchId, commandIds });

  async function confirmDiscard(entries) {
    const isConfirmed = await confirmAction({
      title: t('sync.discardDialog.title', { count: entries.length }),
      message: t('sync.discardDialog.message', { count: entries.length }),
      confirmLabel: t('sync.discardDialog.confirm'),
    });
    if (isConfirmed) await discardEdits(listCommandIds(entries)).catch(showErrorToast);
  }

  async function confirmReapply() {
    const { hasTeamChange, impossible, rebased } = plan;
    const teamChangeDialog = {
      title: t('sync.teamChangeDialog.title'),
      message: t('sync.teamChangeDialog.message'),
      confirmLabel: t('sync.teamChangeDialog.confirm'),
    };
    if (hasTeamChange && !(await confirmAction(teamChangeDialog))) return;
    try {
      const droppedCommandIds = listCommandIds(impossible.map(({ entry }) => entry));
      await reapplyEdits({ commandIds, droppedCommandIds, allowsTeamChange: hasTeamChange });
      showToast(t('sync.reapplied', { count: rebased.length }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    plan,
    needsReload: problem === 'conflict' && !reloadMutation.isSuccess,
    isReloading: reloadMutation.isPending,
    reloadError: reloadMutation.error,
    reloadTournament: () => reloadMutation.mutate(tournamentId),
    confirmDiscard,
    confirmReapply,
  };
}
