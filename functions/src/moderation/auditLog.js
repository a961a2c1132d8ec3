import { getDisplayName } from '@cupside/domain';
import { getTournamentRef, getUserRef } from '../firestore/refs.js';

/** An entry holds ids only, so that it needs no change when an account is deleted. `moderatorId` is `null` for an operator. */
export function writeAuditEntry({ firestore, transaction, now }, { moderatorId, actionName, target, userId }) {
  const entryRef = firestore.collection('auditLog').doc();
  const { targetType, targetId, tournamentId = null } = target;
  transaction.create(entryRef, {
    id: entryRef.id,
    moderatorId,
    actionName,
    targetType,
    targetId,
    tournamentId,
    userId,
    createdAt: now,
  });
}

async function findUserName({ firestore, reader }, userId) {
  const user = userId && (await reader.findDocument(getUserRef(firestore, userId)));
  return user && !user.deletedAt ? getDisplayName(user) : null;
}

async function findTournamentName({ firestore, reader }, entry) {
  const tournamentId = entry.targetType === 'tournament' ? entry.targetId : entry.tournamentId;
  const tournament = tournamentId && (await reader.findDocument(getTournamentRef(firestore, { tournamentId })));
  return tournament?.name ?? null;
}

/** The newest entries, with the current names of those whom they refer to. */
export async function listAuditEntries(context, limit) {
  const { firestore, reader } = context;
  const entries = await reader.listDocuments(
    firestore.collection('auditLog').orderBy('createdAt', 'desc').limit(limit),
  );
  const userIds = new Set(entries.flatMap(({ moderatorId, userId }) => [moderatorId, userId]).filter(Boolean));
  await reader.prefetchDocuments([...userIds].map((userId) => getUserRef(firestore, userId)));
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      moderatorName: await findUserName(context, entry.moderatorId),
      userName: await findUserName(context, entry.userId),
      tournamentName: await findTournamentName(context, entry),
    })),
  );
}
