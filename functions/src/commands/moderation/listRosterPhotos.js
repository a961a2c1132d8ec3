import { createListSchema, createObjectSchema, idSchema, LIMITS } from '@cupside/domain';
import { listHiddenUserIds } from '../../firestore/blocks.js';
import { getRosterRef, getUserRef } from '../../firestore/refs.js';
import { requireMember } from '../authorization.js';

/**
 * The photos of the roster entries `playerIds`. Every member can read a roster entry, so it holds only
 * `hasPhoto`, and the URLs pass through the caller's blocks here.
 */
export const listRosterPhotos = {
  paramsSchema: createObjectSchema({
    tournamentId: idSchema,
    playerIds: createListSchema(idSchema, LIMITS.photosPerRequest),
  }),
  authorizeCaller: requireMember,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, params } = context;
    const entryRefs = [...new Set(params.playerIds)].map((playerId) => getRosterRef(firestore, params).doc(playerId));
    const [hiddenUserIds] = await Promise.all([listHiddenUserIds(context), reader.prefetchDocuments(entryRefs)]);
    const entries = await Promise.all(entryRefs.map((ref) => reader.requireDocument(ref, 'player-not-on-roster')));
    const userIds = entries
      .filter((entry) => entry.hasPhoto)
      .map(({ userId }) => userId)
      .filter((userId) => userId && !hiddenUserIds.has(userId));
    const users = await reader.findDocuments(userIds.map((userId) => getUserRef(firestore, userId)));
    return users
      .filter((user) => user.photoUrl && !user.suspendedAt)
      .map(({ id, photoUrl }) => ({ userId: id, photoUrl }));
  },
};
