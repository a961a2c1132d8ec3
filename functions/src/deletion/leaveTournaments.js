import { prepareCaptaincyEnd } from '../firestore/captaincy.js';
import { prepareLinkRevocation } from '../firestore/links.js';
import { getMembershipsRef, getTournamentRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';
import { getOwnerChanges, loadOwnerDeletionPlan } from './ownedTournaments.js';

/** Ownership ends with the membership, so a tournament cannot be transferred to the user between the two. */
async function leaveTournament(context, { tournamentId, userId }) {
  const { firestore, transaction, reader } = context;
  const tournamentRef = getTournamentRef(firestore, { tournamentId });
  const membershipRef = getMembershipsRef(firestore, { tournamentId }).doc(userId);
  const [tournament, membership] = await reader.findDocuments([tournamentRef, membershipRef]);
  if (!membership) return;
  const ownerPlan = tournament.organizerId === userId ? await loadOwnerDeletionPlan(context, tournament) : null;
  const revokeManagedLinks = membership.state === 'approved' ? await prepareLinkRevocation(context, membership) : null;
  const endCaptaincy = await prepareCaptaincyEnd(context, membership);

  if (ownerPlan) transaction.update(tournamentRef, getOwnerChanges(ownerPlan));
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
