import { prepareCaptaincyEnd } from '../firestore/captaincy.js';
import { prepareLinkRevocation } from '../firestore/links.js';
import { getMembershipsRef, getTournamentRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { prepareMatchAbandonment, prepareRequestDeletion } from '../firestore/tournamentClosure.js';
import { getOwnerChanges, loadOwnerDeletionPlan } from './ownedTournaments.js';

/** Returns the function that transfers or closes `tournament`, to be called after the transaction's last read. */
async function prepareOwnershipEnd(context, tournament) {
  const scope = { tournamentId: tournament.id };
  const plan = await loadOwnerDeletionPlan(context, tournament);
  const isCancelled = plan.outcome === 'cancelled';
  const deleteRequests = isCancelled ? await prepareRequestDeletion(context, scope) : null;
  const abandonMatches = isCancelled ? await prepareMatchAbandonment(context, scope) : null;
  return function endOwnership() {
    deleteRequests?.();
    abandonMatches?.();
    context.transaction.update(getTournamentRef(context.firestore, scope), getOwnerChanges(plan));
  };
}

/** Ownership ends with the membership, so a tournament cannot be transferred to the user between the two. */
async function leaveTournament(context, { tournamentId, userId }) {
  const { firestore, transaction, reader } = context;
  const tournamentRef = getTournamentRef(firestore, { tournamentId });
  const membershipRef = getMembershipsRef(firestore, { tournamentId }).doc(userId);
  const [tournament, membership] = await reader.findDocuments([tournamentRef, membershipRef]);
  if (!membership) return;
  const endOwnership = tournament.organizerId === userId ? await prepareOwnershipEnd(context, tournament) : null;
  const revokeManagedLinks = membership.state === 'approved' ? await prepareLinkRevocation(context, membership) : null;
  const endCaptaincy = await prepareCaptaincyEnd(context, membership);

  endOwnership?.();
  revokeManagedLinks?.();
  endCaptaincy();
  transaction.delete(membershipRef);
}

export async function leaveTournaments(context, userId) {
  const { firestore, reader } = context;
  const memberships = await reader.listDocuments(
    firestore.collectionGroup('memberships').where('userId', '==', userId),
  );
  for (const membership of memberships) {
    await runInTransaction(context, (transactionContext) => leaveTournament(transactionContext, membership));
  }
}

/** Covers the tournaments that the user left earlier too. */
export async function revokeCreatedLinks({ firestore }, userId) {
  const { docs } = await firestore.collectionGroup('links').where('createdBy', '==', userId).select().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ revoked: true, createdBy: null })));
}
