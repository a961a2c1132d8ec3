import { isCaptain } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Crest } from '../../../components/football/Crest.js';
import { PlayerFormSheet } from '../../../components/football/PlayerFormSheet.js';
import { ActionSheet } from '../../../components/overlay/ActionSheet.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useCanMergePlayer } from '../../../queries/member/memberQueries.js';
import { useRosterEdits } from '../../../queries/team/useRosterEdits.js';

/** The sheets for one roster entry. `sheetName` is `menu`, `edit`, `transfer` or `null`; `transferTeams` may be empty. */
export function PlayerActions({ player, team, transferTeams, sheetName, onSheetChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { updatePlayer, removePlayer, transferPlayer } = useRosterEdits(team.tournamentId);
  const canMerge = useCanMergePlayer(player);
  const { name } = player;
  const closeSheet = () => onSheetChange(null);
  const sheetProps = { leading: <Avatar id={player.id} name={name} photoUrl={player.photoUrl} />, onClose: closeSheet };

  async function handleUpdate(values) {
    await updatePlayer({ player, ...values });
    closeSheet();
  }

  async function handleTransfer(toTeam) {
    await transferPlayer({ player, fromTeam: team, toTeam });
    showToast(t('team.player.transferred', { name, teamName: toTeam.name }));
  }

  async function handleRemove() {
    const isConfirmed = await confirmAction({
      title: t('team.player.removeTitle', { name }),
      message: t(isCaptain(player, team) ? 'team.player.removeCaptainMessage' : 'team.player.removeMessage'),
      confirmLabel: t('team.player.removeConfirm'),
    });
    if (!isConfirmed) return;
    await removePlayer({ player, team });
    showToast(t('team.player.removed', { name }));
  }

  if (sheetName === 'edit')
    return <PlayerFormSheet team={team} player={player} onSubmit={handleUpdate} onClose={closeSheet} />;
  if (sheetName === 'transfer') {
    return (
      <ActionSheet
        {...sheetProps}
        title={t('team.player.transferTitle', { name })}
        subtitle={t(isCaptain(player, team) ? 'team.player.transferCaptainMessage' : 'team.player.transferMessage')}
        actions={transferTeams.map((toTeam) => ({
          leading: <Crest team={toTeam} size={30} />,
          title: toTeam.name,
          onPress: () => handleTransfer(toTeam).catch(showErrorToast),
        }))}
      />
    );
  }
  if (sheetName !== 'menu') return null;
  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      subtitle={team.name}
      actions={[
        {
          icon: 'pencil-outline',
          title: t(player.userId ? 'team.player.editShirt' : 'team.player.edit'),
          onPress: () => onSheetChange('edit'),
        },
        transferTeams.length > 0 && {
          icon: 'swap-horizontal',
          title: t('team.player.transfer'),
          onPress: () => onSheetChange('transfer'),
        },
        canMerge && {
          icon: 'set-merge',
          title: t('member.merge.title'),
          caption: t('member.merge.caption'),
          onPress: () => navigation.navigate('MergePlayer', { tournamentId: team.tournamentId, playerId: player.id }),
        },
        {
          icon: 'account-remove-outline',
          tone: 'error',
          title: t('team.player.remove'),
          onPress: () => handleRemove().catch(showErrorToast),
        },
      ]}
    />
  );
}
