import { getStatusChanges, hasResult, isOwnerTransition, isTournamentOpen } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useTournamentEdits } from '../../../queries/organizer/useTournamentEdits.js';
import { useSession } from '../../../queries/session/SessionContext.js';

function listTransitions(tournament) {
  if (!isTournamentOpen(tournament)) return ['reopen'];
  return tournament.status === 'active' ? ['finish', 'cancel'] : ['cancel'];
}

/** `transitions` are those that the user may request; `requestTransition` confirms, saves and reports one. */
export function useStatusChange(data) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { showToast, showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const { changeStatus } = useTournamentEdits(data);
  const { tournament, matches } = data;
  const isOwner = tournament.organizerId === userId;

  function confirmClosing(transition) {
    const count = matches.filter((match) => !hasResult(match)).length;
    const messageName = transition === 'finish' && count > 0 ? 'unplayedMessage' : 'message';
    return confirmAction({
      title: t(`organizer.transitions.${transition}.question`),
      message: t(`organizer.transitions.${transition}.${messageName}`, { count }),
      confirmLabel: t(`organizer.transitions.${transition}.title`),
      cancelLabel: t('organizer.transitions.keepOpen'),
    });
  }

  async function requestTransition(transition) {
    try {
      // Throws a refusal before the user is asked to confirm.
      getStatusChanges({ tournament, transition, matches });
      if (transition !== 'reopen' && !(await confirmClosing(transition))) return;
      await changeStatus(transition);
      showToast(t(`organizer.transitions.${transition}.done`));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const transitions = listTransitions(tournament).filter(
    (transition) => isOwner || !isOwnerTransition({ tournament, transition }),
  );
  return { transitions, requestTransition };
}
