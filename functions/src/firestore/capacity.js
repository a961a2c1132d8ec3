import { isOnRoster, LIMITS, requireWithinLimit } from '@cupside/domain';
import { createReader } from './createReader.js';
import { getMembershipsRef, getRosterRef } from './refs.js';

// A capacity has its `limitName`, and `countUsed(reader)`. `lockingMargin` is described at `requireBurstCapacity`.

export function getMemberCapacity(firestore, scope) {
  const membersQuery = getMembershipsRef(firestore, scope).where('state', '==', 'approved');
  return { limitName: 'members', lockingMargin: 200, countUsed: (reader) => reader.countDocuments(membersQuery) };
}

/** A deleted player's entry keeps its `teamId`, and does not count. */
export function getTeamCapacity(firestore, scope) {
  const entriesQuery = getRosterRef(firestore, scope).where('teamId', '==', scope.teamId);
  return {
    limitName: 'playersPerTeam',
    lockingMargin: 30,
    countUsed: async (reader) => (await reader.listDocuments(entriesQuery)).filter(isOnRoster).length,
  };
}

/** Counts in the context's transaction, which locks the counted documents. */
export async function requireCapacity({ reader }, { limitName, countUsed }, addedCount = 1) {
  requireWithinLimit(limitName, (await countUsed(reader)) + addedCount);
}

/**
 * `requireCapacity` for additions that arrive in bursts, which a lock would serialize. It locks only within
 * `lockingMargin` of the limit, so only a burst larger than that margin can exceed the limit.
 */
export async function requireBurstCapacity(context, capacity) {
  const { limitName, lockingMargin, countUsed } = capacity;
  const usedCount = await countUsed(createReader(context.firestore));
  if (usedCount + lockingMargin >= LIMITS[limitName]) await requireCapacity(context, capacity);
}
