import { createListSchema, createObjectSchema, idSchema, LIMITS } from '@cupside/domain';
import { listHiddenUserIds } from '../../firestore/blocks.js';
import { getRosterRef, getUserRef } from '../../firestore/refs.js';
import { requireMember } from '../authorization.js';

/**
 * The photos of those `playerIds` that are on the roster. Every member can read a roster entry, so it holds only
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
    const rosterRef = getRosterRef(firestore, params);
    const [entries, hiddenUserIds] = await Promise.all([
      reader.findDocuments([...new Set(params.playerIds)].map((playerId) => rosterRef.doc(playerId))),
      listHiddenUserIds(context),
    ]);
    const userIds = entries
      .filter((entry) => entry?.hasPhoto)
      .map(({ userId }) => userId)
      .filter((userId) => userId && !hiddenUserIds.has(userId));
    const users = await reader.findDocuments(userIds.map((userId) => getUserRef(firestore, userId)));
    return users
      .filter((user) => user.photoUrl && !user.suspendedAt)
      .map(({ id, photoUrl }) => ({ userId: id, photoUrl }));
  },
};
