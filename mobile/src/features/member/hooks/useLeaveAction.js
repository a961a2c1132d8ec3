import { isOwner } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useLeaveTournamentMutation } from '../../../queries/member/memberMutations.js';
import { useUnsentEdits } from '../../../queries/queue/useUnsentEdits.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useIsOrganizer } from '../../../queries/tournament/membershipQueries.js';
import { useRosterTeamId, useTeamsQuery, useTournamentQuery } from '../../../queries/tournament/tournamentQueries.js';

/** The tournament menu's item for leaving. For the owner, it leads to the transfer that must come first. */
export function useLeaveAction(tournamentId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { showToast, showErrorToast } = useToast();
  const confirmAction = useConfirmation();
  const leaveMutation = useLeaveTournamentMutation();
  const tournament = useTournamentQuery(tournamentId).data;
  const rosterTeamId = useRosterTeamId(tournamentId);
  const isOrganizer = useIsOrganizer(tournamentId);
  const isCaptain = useTeamsQuery(tournamentId).data?.some((team) => team.captainId === userId);
  const { waitingEntries, heldEntries } = useUnsentEdits({ tournamentId });
  const unsentCount = waitingEntries.length + heldEntries.length;

  async function confirmLeaving() {
    const { name } = tournament;
    const paragraphs = [
      t(rosterTeamId ? 'member.leave.playerMessage' : 'member.leave.message'),
      (isOrganizer || isCaptain) && t('member.leave.linksWarning'),
      unsentCount > 0 && t('member.leave.unsentWarning', { count: unsentCount }),
    ];
    const isConfirmed = await confirmAction({
      title: t('member.leave.question', { name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('member.leave.confirm'),
    });
    if (!isConfirmed) return;
    await leaveMutation.mutateAsync({ tournamentId });
    showToast(t('member.leave.done', { name }));
    navigation.popTo('Home');
  }

  if (!tournament) return null;
  const item = { icon: 'exit-to-app', title: t('member.leave.title') };
  if (isOwner(tournament, userId)) {
    return {
      ...item,
      tone: 'neutral',
      caption: t('member.leave.ownerCaption'),
      onPress: () => navigation.navigate('TransferOwnership', { tournamentId }),
    };
  }
  return { ...item, tone: 'error', onPress: () => confirmLeaving().catch(showErrorToast) };
}
