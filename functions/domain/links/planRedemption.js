import { DomainError } from '../DomainError.js';
import { isCaptain, isOnRoster } from '../teams/index.js';
import { requireOpenTournament } from '../tournaments/index.js';
import { getLinkStatus } from './linkRules.js';

const NO_CHANGES = { grantsAccess: false, joinsTeam: false, claimsCaptaincy: false };
const OUTCOMES_BY_CLAIM_STATE = { pending: 'captaincyPending', awaitingRegistration: 'registrationNeeded' };

function requireRedeemableLink({ link, tournament, team, membership, now }) {
  const isTeamDeleted = link.teamId !== null && !team;
  const status = isTeamDeleted ? 'revoked' : getLinkStatus(link, now);
  if (status !== 'active') throw new DomainError(`link-${status}`, `the link has status=${status}`);
  if (membership?.state === 'removed')
    throw new DomainError('member-removed', `userId=${membership.userId} was removed`);
  requireOpenTournament(tournament);
}

/**
 * What opening `link` changes for the user with `membership` and roster `entry`, or throws the refusal.
 * A member's repeated opening changes nothing, unless `isRejoining` asks to return to the link's team.
 */
export function planRedemption({ link, tournament, team, membership, entry, isRejoining = false, now }) {
  const isMember = membership?.state === 'approved';
  if (isMember && membership.redeemedLinkIds?.includes(link.id) && !isRejoining) return NO_CHANGES;
  requireRedeemableLink({ link, tournament, team, membership, now });

  const joinsTeam = link.kind !== 'access' && !isOnRoster(entry);
  const isEligibleTeammate = () => entry.teamId === link.teamId && !isCaptain(entry, team) && !entry.captaincyClaim;
  return {
    grantsAccess: !isMember,
    joinsTeam,
    claimsCaptaincy: link.kind === 'captain' && (joinsTeam || isEligibleTeammate()),
  };
}

/** The role after a redemption. It is never lower than an approved member's current role. */
export function getRoleAfterRedemption({ membership, isPlaying }) {
  if (membership?.state === 'approved' && membership.role === 'organizer') return 'organizer';
  return isPlaying ? 'player' : 'follower';
}

/** The user's relation to the link's `team` after a redemption, given their roster `entry`. */
export function getRedemptionOutcome({ link, team, entry }) {
  if (!team) return 'accessGranted';
  if (!isOnRoster(entry)) return 'following';
  if (entry.teamId !== team.id) return 'otherTeam';
  if (link.kind === 'team') return 'joined';
  if (isCaptain(entry, team)) return 'captain';
  return OUTCOMES_BY_CLAIM_STATE[entry.captaincyClaim?.state] ?? 'joined';
}
