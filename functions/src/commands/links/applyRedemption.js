import {
  buildCaptaincyClaim,
  createRosterEntry,
  DomainError,
  getDisplayName,
  getRoleAfterRedemption,
  isOnRoster,
  planRedemption,
} from '@cupside/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getMemberCapacity, getTeamCapacity, requireBurstCapacity } from '../../firestore/capacity.js';
import { buildMembership } from '../../firestore/memberships.js';
import {
  getLinksRef,
  getMembershipsRef,
  getRosterRef,
  getTeamsRef,
  getTournamentRef,
  getUserRef,
} from '../../firestore/refs.js';
import { requireActiveUser } from '../authorization.js';

export const createInvalidLinkError = () => new DomainError('link-invalid', 'params.token matches no link');

async function readRedemptionState({ firestore, reader, userId, user: { playerId } }, link) {
  const [user, tournament, membership, entry, team = null] = await reader.findDocuments([
    getUserRef(firestore, userId),
    getTournamentRef(firestore, link),
    getMembershipsRef(firestore, link).doc(userId),
    getRosterRef(firestore, link).doc(playerId),
    ...(link.teamId ? [getTeamsRef(firestore, link).doc(link.teamId)] : []),
  ]);
  return { link, user, tournament, membership, entry, team };
}

function writeMembership({ firestore, transaction, now }, { link, user, membership, entry }, plan) {
  const { tournamentId } = link;
  const role = getRoleAfterRedemption({ membership, isPlaying: plan.joinsTeam || isOnRoster(entry) });
  transaction.set(getMembershipsRef(firestore, link).doc(user.id), {
    ...(plan.grantsAccess ? buildMembership({ tournamentId, user, role, state: 'approved', now }) : membership),
    role,
    linkId: link.id,
    redeemedLinkIds: [...new Set([...(membership?.redeemedLinkIds ?? []), link.id])],
  });
}

function writeRosterEntry({ firestore, transaction, now }, { link, user, entry }, plan) {
  const { id: userId, playerId, photoUrl } = user;
  const { tournamentId, teamId } = link;
  const playerFields = { playerId, userId, photoUrl, name: getDisplayName(user), shirtNumber: entry?.shirtNumber };
  transaction.set(getRosterRef(firestore, link).doc(playerId), {
    ...(plan.joinsTeam ? createRosterEntry({ tournamentId, teamId, ...playerFields }) : entry),
    captaincyClaim: plan.claimsCaptaincy ? buildCaptaincyClaim(user, now) : null,
  });
}

/**
 * Writes what `link` grants the caller, in the context's transaction. The only shared document that it writes is the
 * link, which it does not read, so a whole team can join at once without a deadlock.
 */
export async function applyRedemption(context, link) {
  const { firestore, transaction, userId, params, now } = context;
  const state = await readRedemptionState(context, link);
  requireActiveUser({ userId, user: state.user });
  if (state.tournament.isHidden) throw createInvalidLinkError();
  const plan = planRedemption({ ...state, isRejoining: params.isRejoining, now });
  if (!Object.values(plan).includes(true)) return;
  if (plan.grantsAccess) await requireBurstCapacity(context, getMemberCapacity(firestore, link));
  if (plan.joinsTeam) await requireBurstCapacity(context, getTeamCapacity(firestore, link));

  writeMembership(context, state, plan);
  if (plan.joinsTeam || plan.claimsCaptaincy) writeRosterEntry(context, state, plan);
  if (!state.membership?.redeemedLinkIds?.includes(link.id))
    transaction.update(getLinksRef(firestore, link).doc(link.id), { uses: FieldValue.increment(1) });
}
