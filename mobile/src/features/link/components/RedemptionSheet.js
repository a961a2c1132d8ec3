import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { TournamentTile } from '../../../components/football/TournamentTile.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/overlay/Sheet.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useLeaveTeam } from '../../../queries/link/captaincyMutations.js';
import { useRedeemLinkMutation } from '../../../queries/link/useRedeemLinkMutation.js';
import { usePreferences } from '../../../queries/notification/usePreferences.js';
import { useGuestNamePrompt } from '../../../queries/session/useGuestNamePrompt.js';

const OUTCOME_ICONS = {
  accessGranted: { icon: 'check-bold', tone: 'success' },
  joined: { icon: 'check-bold', tone: 'success' },
  captain: { icon: 'star', tone: 'brand' },
  captaincyPending: { icon: 'clock-outline', tone: 'info' },
  registrationNeeded: { icon: 'account-lock-outline', tone: 'info' },
  otherTeam: { icon: 'swap-horizontal', tone: 'warning' },
  following: { icon: 'eye-outline', tone: 'info' },
};

function JoinedCard({ redemption: { tournamentId, tournamentName, ownTeam } }) {
  return (
    <Card variant="accent" padding="xs">
      {ownTeam ? (
        <ListRow leading={<Crest team={ownTeam} size={48} />} title={ownTeam.name} caption={tournamentName} />
      ) : (
        <ListRow
          leading={<TournamentTile tournament={{ id: tournamentId, name: tournamentName }} />}
          title={tournamentName}
        />
      )}
    </Card>
  );
}

/** What a link did. `onChange` receives the next redemption, or `null` to close. */
export function RedemptionSheet({ redemption, navigation, onChange }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const promptGuestName = useGuestNamePrompt();
  const leaveTeam = useLeaveTeam();
  const rejoining = useRedeemLinkMutation();
  const { outcome, token, tournamentId, team, ownTeam } = redemption;
  const { isLoaded: arePreferencesLoaded, setFollowedTeam } = usePreferences(tournamentId);
  const isOnLinkTeam = Boolean(team) && team.id === ownTeam?.id;

  function handleClose() {
    onChange(null);
    promptGuestName();
  }

  function openRoute(routeName, params) {
    onChange(null);
    navigation.navigate(routeName, params);
  }

  /** Registration returns to the team's screen, which shows what became of the claim. */
  function handleRegister() {
    navigation.navigate('Team', { tournamentId, teamId: team.id });
    openRoute('SignIn', { mode: 'register', isRequired: true });
  }

  function getMainAction() {
    if (outcome === 'registrationNeeded') return { label: t('link.claim.register'), onPress: handleRegister };
    if (outcome === 'captain') {
      const params = { tournamentId, teamId: team.id, kind: 'team' };
      return { label: t('link.team.inviteTeammates'), onPress: () => openRoute('Invite', params) };
    }
    return { label: t('link.outcomes.continue'), onPress: handleClose };
  }

  async function handleFollowOnly() {
    await leaveTeam(team);
    await setFollowedTeam(team.id);
    showToast(t('link.follow.done', { name: team.name }));
    handleClose();
  }

  function handleRejoin() {
    rejoining.mutate({ token, isRejoining: true }, { onSuccess: (result) => onChange({ ...result, token }) });
  }

  return (
    <Sheet
      title={t(`link.outcomes.${outcome}.title`)}
      leading={<IconTile {...OUTCOME_ICONS[outcome]} isRound />}
      errorMessage={rejoining.error && getErrorMessage(rejoining.error)}
      onClose={handleClose}
      footer={
        <>
          <Button {...getMainAction()} />
          {isOnLinkTeam && (
            <Button
              variant="text"
              label={t('link.outcomes.followOnly')}
              disabled={!arePreferencesLoaded}
              onPress={() => handleFollowOnly().catch(showErrorToast)}
            />
          )}
          {outcome === 'following' && (
            <Button
              variant="link"
              label={t('link.outcomes.rejoin', { teamName: team.name })}
              isLoading={rejoining.isPending}
              onPress={handleRejoin}
            />
          )}
        </>
      }
    >
      <JoinedCard redemption={redemption} />
      <Text color="textSecondary">{t(`link.outcomes.${outcome}.message`, { teamName: team?.name })}</Text>
    </Sheet>
  );
}
