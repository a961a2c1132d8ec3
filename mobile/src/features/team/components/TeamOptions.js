import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useConfirmation } from '../../../components/overlay/Dialog.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { useLeaveTeam } from '../../../queries/link/captaincyMutations.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { useRosterTeamId } from '../../../queries/tournament/tournamentQueries.js';
import { FollowerOptions } from './FollowerOptions.js';

/** The rows under the roster: links for the team's managers, leaving for its players, and following for the rest. */
export function TeamOptions({ team, isManager, isPlayer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const { userId } = useSession();
  const leaveTeam = useLeaveTeam();
  const rosterTeamId = useRosterTeamId(team.tournamentId);
  const params = { tournamentId: team.tournamentId, teamId: team.id };

  async function handleLeave() {
    const isConfirmed = await confirmAction({
      title: t('link.leave.title', { name: team.name }),
      message: t(team.captainId === userId ? 'link.leave.captainMessage' : 'link.leave.message'),
      confirmLabel: t('link.leave.confirm'),
    });
    if (!isConfirmed) return;
    await leaveTeam(team);
    showToast(t('link.leave.done'));
  }

  if (!isManager && !isPlayer) return !rosterTeamId && <FollowerOptions team={team} />;
  return (
    <RowGroup>
      {isManager && Boolean(team.captainId) && (
        <ListRow
          icon="star-outline"
          title={t('link.team.handOver')}
          caption={t('link.team.handOverCaption')}
          onPress={() => navigation.navigate('Invite', { ...params, kind: 'captain' })}
        />
      )}
      {isManager && (
        <ListRow
          icon="link-variant"
          title={t('link.team.links')}
          caption={t('link.team.linksCaption')}
          onPress={() => navigation.navigate('TeamLinks', params)}
        />
      )}
      {isPlayer && (
        <ListRow
          icon="exit-run"
          tone="error"
          title={t('link.leave.open')}
          caption={t('link.leave.caption')}
          trailing={null}
          onPress={() => handleLeave().catch(showErrorToast)}
        />
      )}
    </RowGroup>
  );
}
