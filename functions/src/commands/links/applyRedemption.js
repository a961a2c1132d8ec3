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
import { getMemberCapacity, getTeamCapacity, requireCapacity, withReservations } from '../../firestore/capacity.js';
import { createReader } from '../../firestore/createReader.js';
import { buildMembership } from '../../firestore/memberships.js';
import {
  getLinksRef,
  getMembershipsRef,
  getRosterRef,
  getTeamsRef,
  getTournamentRef,
  getUserRef,
} from '../../firestore/refs.js';
import { runInTransaction } from '../../firestore/runInTransaction.js';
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

async function loadRedemption(context, link) {
  const { userId, params, now } = context;
  const state = await readRedemptionState(context, link);
  requireActiveUser({ userId, user: state.user });
  if (state.tournament.isHidden) throw createInvalidLinkError();
  return { state, plan: planRedemption({ ...state, isRejoining: params.isRejoining, now }) };
}

const hasChanges = (plan) => Object.values(plan).includes(true);

function listCapacities(firestore, link, { grantsAccess, joinsTeam }) {
  return [
    ...(grantsAccess ? [getMemberCapacity(firestore, link)] : []),
    ...(joinsTeam ? [getTeamCapacity(firestore, link)] : []),
  ];
}

/** `reservedPlan` is the plan whose capacities are reserved. A concurrent request of the user can have changed it. */
async function writeRedemption(context, link, reservedPlan) {
  const { firestore, transaction } = context;
  const { state, plan } = await loadRedemption(context, link);
  if (!hasChanges(plan)) return;
  const unreservedCapacities = listCapacities(firestore, link, {
    grantsAccess: plan.grantsAccess && !reservedPlan.grantsAccess,
    joinsTeam: plan.joinsTeam && !reservedPlan.joinsTeam,
  });
  for (const capacity of unreservedCapacities) await requireCapacity(context, capacity);

  writeMembership(context, state, plan);
  if (plan.joinsTeam || plan.claimsCaptaincy) writeRosterEntry(context, state, plan);
  if (!state.membership?.redeemedLinkIds?.includes(link.id))
    transaction.update(getLinksRef(firestore, link).doc(link.id), { uses: FieldValue.increment(1) });
}

/**
 * Writes what `link` grants the caller. The only shared document that its transaction writes is the link, which it does
 * not read, so a whole team can join at once without a deadlock.
 */
export async function applyRedemption(context, link) {
  const { firestore } = context;
  // The context's reader would keep these documents as they are before the redemption.
  const { plan } = await loadRedemption({ ...context, reader: createReader(firestore) }, link);
  if (!hasChanges(plan)) return;
  await withReservations(context, listCapacities(firestore, link, plan), (deleteReservations) =>
    runInTransaction(context, async (transactionContext) => {
      await writeRedemption(transactionContext, link, plan);
      deleteReservations(transactionContext.transaction);
    }),
  );
}
