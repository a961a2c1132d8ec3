import { buildMergedEntry, replaceRecordPlayer } from '@cupside/domain';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { writeMatchRecord } from './matchRecords.js';
import { getMatchRecordsRef, getRosterRef, getTeamsRef } from './refs.js';
import { runInTransaction } from './runInTransaction.js';

/**
 * Reads what merging `sourceEntry` into `user` needs. Returns the user's resulting `entry`, and `writeMerge(changes)`,
 * which writes it with `changes`, points the source at it and enqueues the job that moves the events.
 */
export async function prepareRosterMerge(context, { sourceEntry, user }) {
  const { firestore, transaction, reader } = context;
  const { tournamentId, playerId, teamId } = sourceEntry;
  const rosterRef = getRosterRef(firestore, sourceEntry);
  const targetEntry = await reader.findDocument(rosterRef.doc(user.playerId));
  const earlierSources = await reader.listDocuments(rosterRef.where('mergedIntoPlayerId', '==', playerId));
  const sourceTeam = teamId && (await reader.findDocument(getTeamsRef(firestore, sourceEntry).doc(teamId)));
  const entry = buildMergedEntry({ sourceEntry, sourceTeam, targetEntry, user });

  function writeMerge(changes = {}) {
    transaction.set(rosterRef.doc(entry.id), { ...entry, ...changes });
    // Earlier sources are redirected too, so no chain or cycle of merges exists. With the user's id, a source's
    // copy of the name follows the profile.
    const { userId, name, hasPhoto } = entry;
    for (const { id } of [sourceEntry, ...earlierSources].filter((source) => source.id !== entry.id)) {
      transaction.update(rosterRef.doc(id), {
        mergedIntoPlayerId: entry.id,
        teamId: null,
        captaincyClaim: null,
        userId,
        name,
        hasPhoto,
      });
    }
    enqueueJob(context, 'mergePlayerEvents', { tournamentId, sourcePlayerId: playerId });
    if (entry.captaincyClaim && !user.isGuest) enqueueJob(context, 'activateCaptaincyClaims', { userId });
  }

  return { entry, writeMerge };
}

/**
 * Moves the events of `sourcePlayerId` in one tournament to the `mergedIntoPlayerId` of its roster entry, and
 * enqueues the stats job. That field must be committed first: `editMatch` follows it, so no new event can be missed.
 * `transformEvent` may change each moved event. It runs its own transactions, and is safe to repeat after a failure.
 */
export async function movePlayerEvents(context, { tournamentId, sourcePlayerId, transformEvent }) {
  const { firestore } = context;
  const scope = { tournamentId };
  const sourceRef = getRosterRef(firestore, scope).doc(sourcePlayerId);
  const recordsQuery = getMatchRecordsRef(firestore, scope).where('playerIds', 'array-contains', sourcePlayerId);

  for (const { ref: recordRef } of (await recordsQuery.select().get()).docs) {
    await runInTransaction(context, async (transactionContext) => {
      // The target is read each time, because it can itself be merged while this runs.
      const [sourceEntry, record] = await transactionContext.reader.findDocuments([sourceRef, recordRef]);
      const targetPlayerId = sourceEntry?.mergedIntoPlayerId;
      if (!record || !targetPlayerId) return;
      writeMatchRecord(
        transactionContext,
        replaceRecordPlayer(record, { sourcePlayerId, targetPlayerId, transformEvent }),
      );
    });
  }
  await runInTransaction(context, async (transactionContext) =>
    enqueueJob(transactionContext, 'recomputeStats', scope),
  );
}
