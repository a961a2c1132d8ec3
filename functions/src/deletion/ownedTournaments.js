import { getPublicName, planOwnerDeletion } from '@cupside/domain';
import { getMembershipsRef, getUserRef } from '../firestore/refs.js';

export async function loadOwnerDeletionPlan({ firestore, reader }, tournament) {
  const memberships = await reader.listDocuments(
    getMembershipsRef(firestore, { tournamentId: tournament.id }).where('role', '==', 'organizer'),
  );
  const users = await reader.findDocuments(memberships.map(({ userId }) => getUserRef(firestore, userId)));
  const organizers = memberships.map((membership, index) => ({ membership, user: users[index] }));
  return planOwnerDeletion({ tournament, organizers });
}

/** The changes that a plan makes to its tournament. Without a successor, `organizerId` names the deleted user. */
export function getOwnerChanges({ outcome, successor }) {
  if (successor) return { organizerId: successor.id, organizerName: getPublicName(successor) };
  return { organizerName: null, isListed: false, ...(outcome === 'cancelled' && { status: 'cancelled' }) };
}
