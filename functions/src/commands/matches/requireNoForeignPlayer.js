import { DomainError, listEditPlayerIds } from '@cupside/domain';
import { getPlayerRef } from '../../firestore/refs.js';

/** Whether `playerId` belongs to a user, or to a roster entry of any tournament. Account deletion ends both. */
async function isExistingPlayer({ firestore, reader }, playerId) {
  const player = await reader.findDocument(getPlayerRef(firestore, playerId));
  if (!player) return false;
  if (player.userId) return true;
  const entries = await reader.listDocuments(firestore.collectionGroup('roster').where('playerId', '==', playerId));
  return entries.some((entry) => !entry.isDeleted);
}

/**
 * Refuses an edit that names an existing player who is in neither `rosterEntries` nor `record`. Leaving and merging keep
 * a roster entry, so that player was never in this tournament. An id that exists nowhere is a deleted account's or a
 * refused `addPlayer`'s, and the edit is applied without it.
 */
export async function requireNoForeignPlayer(context, { record, rosterEntries }) {
  const { tournamentId, edit } = context.params;
  const knownPlayerIds = [...record.playerIds, ...rosterEntries.map(({ playerId }) => playerId)];
  for (const playerId of listEditPlayerIds(edit).filter((id) => !knownPlayerIds.includes(id))) {
    if (await isExistingPlayer(context, playerId)) {
      throw new DomainError('player-not-in-team', `playerId=${playerId} was never in tournamentId=${tournamentId}`);
    }
  }
}
