import { isCaptain, listClaimants } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { CaptaincyClaims } from './CaptaincyClaims.js';

/** What is unsettled about a team's captaincy: claims to decide, the user's own claim, or a vacancy that concerns them. */
export function CaptaincyStatus({ team, players, isOrganizer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { id: teamId, tournamentId } = team;
  const claimants = listClaimants(players, teamId);
  const ownEntry = players.find((player) => player.id === user.playerId);
  const ownClaim = ownEntry?.captaincyClaim;

  if (isOrganizer && claimants.length > 0) {
    const captain = players.find((player) => isCaptain(player, team));
    return <CaptaincyClaims team={team} claimants={claimants} captain={captain} />;
  }
  if (ownClaim && user.isGuest) {
    return (
      <Banner
        icon="account-lock-outline"
        title={t('link.outcomes.registrationNeeded.title')}
        message={t('link.claim.registrationCaption')}
        action={{ label: t('link.claim.register'), onPress: () => navigation.navigate('SignIn', { mode: 'register' }) }}
      />
    );
  }
  if (ownClaim) {
    return (
      <Banner
        icon="clock-outline"
        title={t('link.outcomes.captaincyPending.title')}
        message={t('link.claim.pendingCaption')}
      />
    );
  }
  const isVacant = !team.captainId && !team.isWithdrawn;
  if (!isVacant || !(isOrganizer || ownEntry)) return null;
  const openCaptainLink = () => navigation.navigate('Invite', { tournamentId, teamId, kind: 'captain' });
  return (
    <Banner
      icon="star-outline"
      title={t('link.team.noCaptain')}
      message={t(isOrganizer ? 'link.team.noCaptainForOrganizer' : 'link.team.noCaptainForMember')}
      action={isOrganizer && { label: t('link.team.inviteCaptain'), onPress: openCaptainLink }}
    />
  );
}
