import { NOTIFICATION_LIFETIME_MS } from '@cupside/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { GRPC_STATUS } from '../firestore/grpcStatus.js';
import { getInboxRef, getMembershipsRef } from '../firestore/refs.js';

/** `fields` has the `id` and the `type`. It never holds a person's name, which account deletion could not reach. */
export function buildInboxEntry({ tournament, now }, fields) {
  return {
    ...fields,
    tournamentId: tournament.id,
    tournamentName: tournament.name,
    createdAt: now,
    readAt: null,
    deleteAt: Timestamp.fromMillis(now + NOTIFICATION_LIFETIME_MS),
  };
}

export async function listOrganizerIds({ firestore, reader, tournament }) {
  const organizers = await reader.listDocuments(
    getMembershipsRef(firestore, { tournamentId: tournament.id }).where('role', '==', 'organizer'),
  );
  return organizers.filter(({ state }) => state === 'approved').map(({ userId }) => userId);
}

/** Writes an inbox-only entry about `context.tournament` for each of `userIds`, in the command's transaction. */
export function writeInboxEntries(context, userIds, fields) {
  const { firestore, transaction, commandId } = context;
  const entry = buildInboxEntry(context, { ...fields, id: `${fields.type}-${commandId}` });
  for (const userId of userIds) transaction.set(getInboxRef(firestore, userId).doc(entry.id), entry);
}

/**
 * Creates the `entry` of each of `deliveries` in its `user`'s inbox, independently of the others. An entry that exists
 * keeps its `readAt`. Resolves to the errors of the writes that failed.
 */
export async function createInboxEntries(firestore, deliveries) {
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = deliveries.map(({ user, entry }) =>
    writer.create(getInboxRef(firestore, user.id).doc(entry.id), entry),
  );
  const [results] = await Promise.all([Promise.allSettled(writes), writer.close()]);
  return results
    .filter(({ status, reason }) => status === 'rejected' && reason.code !== GRPC_STATUS.ALREADY_EXISTS)
    .map(({ reason }) => reason);
}
