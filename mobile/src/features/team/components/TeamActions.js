import { canWithdrawTeam, findTeamDeletionError, planTeamDeletion } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Crest } from '../../../components/football/Crest.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useTeamEdits } from '../../../queries/team/useTeamEdits.js';
import { RenameTeamSheet } from './RenameTeamSheet.js';
import { WithdrawalSheet } from './WithdrawalSheet.js';

/** An organizer's sheets for one team. `sheetName` is `menu`, `rename`, `withdrawal`, `deletionRefused` or `null`. */
export function TeamActions({ team, matches, sheetName, onSheetChange, onDeleted }) {
  const { t } = useTranslation();
  const confirmAction = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { renameTeam, deleteTeam, setWithdrawal } = useTeamEdits(team.tournamentId);
  const { name } = team;
  const deletionError = findTeamDeletionError({ teamId: team.id, matches });
  const closeSheet = () => onSheetChange(null);
  const sheetProps = { leading: <Crest team={team} size={36} />, onClose: closeSheet };

  async function handleRename(values) {
    await renameTeam({ team, ...values });
    closeSheet();
  }

  async function handleWithdraw() {
    await setWithdrawal(team, true);
    closeSheet();
    showToast(t('team.withdrawal.done', { name }));
  }

  async function handleUndoWithdrawal() {
    await setWithdrawal(team, false);
    showToast(t('team.withdrawal.undone', { name }));
  }

  async function handleDelete() {
    if (deletionError) return onSheetChange('deletionRefused');
    const { deletedMatches } = planTeamDeletion({ teamId: team.id, matches });
    const isConfirmed = await confirmAction({
      title: t('team.deletion.title', { name }),
      message: t(deletedMatches.length > 0 ? 'team.deletion.messageWithFixtures' : 'team.deletion.message'),
      confirmLabel: t('team.deletion.confirm'),
    });
    if (!isConfirmed) return;
    await deleteTeam(team);
    showToast(t('team.deletion.done', { name }));
    onDeleted?.();
  }

  if (sheetName === 'rename') return <RenameTeamSheet team={team} onSubmit={handleRename} onClose={closeSheet} />;
  if (sheetName === 'withdrawal')
    return <WithdrawalSheet team={team} onConfirm={handleWithdraw} onClose={closeSheet} />;
  if (sheetName === 'deletionRefused' && deletionError) {
    return (
      <Sheet
        {...sheetProps}
        title={t('team.deletion.refusedTitle')}
        subtitle={name}
        footer={
          !team.isWithdrawn && (
            <Button label={t('team.deletion.withdrawInstead')} onPress={() => onSheetChange('withdrawal')} />
          )
        }
      >
        <Text color="textSecondary">
          {team.isWithdrawn ? t('team.deletion.alreadyWithdrawn') : getErrorMessage(deletionError)}
        </Text>
      </Sheet>
    );
  }
  if (sheetName !== 'menu') return null;
  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      actions={[
        { icon: 'pencil-outline', title: t('team.menu.rename'), onPress: () => onSheetChange('rename') },
        canWithdrawTeam(team, matches) && {
          icon: 'flag-outline',
          title: t('team.menu.withdraw'),
          caption: t('team.menu.withdrawCaption'),
          onPress: () => onSheetChange('withdrawal'),
        },
        team.isWithdrawn && {
          icon: 'undo',
          title: t('team.menu.undoWithdrawal'),
          caption: t('team.menu.undoWithdrawalCaption'),
          onPress: () => handleUndoWithdrawal().catch(showErrorToast),
        },
        {
          icon: 'trash-can-outline',
          tone: 'error',
          title: t('team.menu.delete'),
          onPress: () => handleDelete().catch(showErrorToast),
        },
      ]}
    />
  );
}
