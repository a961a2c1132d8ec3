import { isOnRoster, requireWithinLimit } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { createReader } from './createReader.js';
import { getMembershipsRef, getRosterRef, getTournamentRef } from './refs.js';

// Longer than any transaction can run, so only the reservation of a crashed request expires.
export const RESERVATION_LIFETIME_MS = 5 * 60_000;

// A capacity has its `limitName`, `countUsed(reader)`, and the `reservationsRef` of the additions in progress.

const getReservationsRef = (firestore, scope, capacityId) =>
  getTournamentRef(firestore, scope).collection('capacities').doc(capacityId).collection('reservations');

export function getMemberCapacity(firestore, scope) {
  const membersQuery = getMembershipsRef(firestore, scope).where('state', '==', 'approved');
  return {
    limitName: 'members',
    reservationsRef: getReservationsRef(firestore, scope, 'members'),
    countUsed: (reader) => reader.countDocuments(membersQuery),
  };
}

/** A deleted player's entry keeps its `teamId`, and does not count. */
export function getTeamCapacity(firestore, scope) {
  const entriesQuery = getRosterRef(firestore, scope).where('teamId', '==', scope.teamId);
  return {
    limitName: 'playersPerTeam',
    reservationsRef: getReservationsRef(firestore, scope, `team-${scope.teamId}`),
    countUsed: async (reader) => (await reader.listDocuments(entriesQuery)).filter(isOnRoster).length,
  };
}

/** Counts the used and the reserved capacity through the context's reader. In a transaction, that locks both. */
export async function requireCapacity({ reader, now }, { limitName, reservationsRef, countUsed }, addedCount = 1) {
  const [usedCount, reservedCount] = await Promise.all([
    countUsed(reader),
    reader.countDocuments(reservationsRef.where('deleteAt', '>', Timestamp.fromMillis(now))),
  ]);
  requireWithinLimit(limitName, usedCount + reservedCount + addedCount);
}

/** The snapshot at a reservation's commit holds exactly the earlier reservations and additions, and takes no lock. */
function requireCapacitiesAt({ firestore, now }, capacities, readTime) {
  return firestore.runTransaction(
    async (transaction) => {
      const reader = createReader(firestore, transaction);
      for (const capacity of capacities) await requireCapacity({ reader, now }, capacity, 0);
    },
    { readOnly: true, readTime },
  );
}

/**
 * Reserves one unit of each of `capacities`, or throws, and then calls `execute(deleteReservations)`. It is for additions
 * that arrive in bursts, which `requireCapacity` would serialize. The transaction that adds the documents must call
 * `deleteReservations(transaction)`, so that each unit always counts exactly once.
 */
export async function withReservations(context, capacities, execute) {
  if (capacities.length === 0) return execute(() => {});
  const { firestore, now } = context;
  const refs = capacities.map(({ reservationsRef }) => reservationsRef.doc());
  const deleteReservations = (writer) => refs.forEach((ref) => writer.delete(ref));

  const creation = firestore.batch();
  for (const ref of refs) creation.create(ref, { deleteAt: Timestamp.fromMillis(now + RESERVATION_LIFETIME_MS) });
  const [{ writeTime }] = await creation.commit();
  try {
    await requireCapacitiesAt(context, capacities, writeTime);
    return await execute(deleteReservations);
  } catch (error) {
    const deletion = firestore.batch();
    deleteReservations(deletion);
    await deletion.commit();
    throw error;
  }
}
