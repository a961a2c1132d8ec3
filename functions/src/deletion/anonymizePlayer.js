import { randomUUID } from 'node:crypto';
import { createRosterEntry } from '@cupside/domain';
import { movePlayerEvents } from '../firestore/playerMerges.js';
import { getPlayerRef, getRosterRef } from '../firestore/refs.js';
import { runInTransaction } from '../firestore/runInTransaction.js';

/** The user's own entries, and those that were merged into them. */
function listUserEntries({ firestore, reader }, userId) {
  return reader.listDocuments(firestore.collectionGroup('roster').where('userId', '==', userId));
}

async function redirectEntries({ firestore, transaction, reader }, { tournamentId, userId }) {
  const rosterRef = getRosterRef(firestore, { tournamentId });
  const entries = await reader.listDocuments(rosterRef.where('userId', '==', userId));
  if (entries.every((entry) => entry.isDeleted)) return;

  const playerId = randomUUID();
  const teamId = entries.find((entry) => entry.teamId)?.teamId ?? null;
  const anonymousEntry = createRosterEntry({ tournamentId, playerId, teamId, name: '' });
  transaction.create(rosterRef.doc(playerId), { ...anonymousEntry, isDeleted: true });
  // Members can read the new id, so it is reserved: a guest who entered with it would take over the events.
  transaction.create(getPlayerRef(firestore, playerId), { id: playerId, userId: null });
  for (const { id } of entries) {
    transaction.update(rosterRef.doc(id), { name: '', teamId: null, isDeleted: true, mergedIntoPlayerId: playerId });
  }
}

/** Merges the user's entries into a new player per tournament, so that no id connects their tournaments afterwards. */
export async function createAnonymousPlayers(context, userId) {
  const entries = await listUserEntries(context, userId);
  for (const tournamentId of new Set(entries.map((entry) => entry.tournamentId))) {
    await runInTransaction(context, (transactionContext) =>
      redirectEntries(transactionContext, { tournamentId, userId }),
    );
  }
}

/** A note on a player's event is free text that can name them. */
export async function moveEventsToAnonymousPlayers(context, userId) {
  const transformEvent = (event) => ({ ...event, note: null });
  for (const { tournamentId, playerId } of await listUserEntries(context, userId)) {
    await movePlayerEvents(context, { tournamentId, sourcePlayerId: playerId, transformEvent });
  }
}

/** The player ID stays reserved, with nothing that leads to the user. */
export async function detachPlayerId({ firestore }, userId) {
  const { docs } = await firestore.collection('players').where('userId', '==', userId).select().get();
  await Promise.all(docs.map(({ ref }) => ref.update({ userId: null })));
}
