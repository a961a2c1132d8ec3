import { createObjectSchema, idSchema } from '@cupside/domain';
import { listHiddenUserIds } from '../../firestore/blocks.js';
import { getRosterRef, getUserRef } from '../../firestore/refs.js';
import { requireMember } from '../authorization.js';

/**
 * The photos of `teamId`, or without one of the whole roster. Every member can read a roster entry, so it holds only
 * `hasPhoto`, and the URLs pass through the caller's blocks here.
 */
export const listRosterPhotos = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, teamId: idSchema.optional() }),
  authorizeCaller: requireMember,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, params } = context;
    const photosQuery = getRosterRef(firestore, params).where('hasPhoto', '==', true);
    const [entries, hiddenUserIds] = await Promise.all([
      reader.listDocuments(params.teamId ? photosQuery.where('teamId', '==', params.teamId) : photosQuery),
      listHiddenUserIds(context),
    ]);
    const userIds = entries.map(({ userId }) => userId).filter((userId) => userId && !hiddenUserIds.has(userId));
    const users = await reader.findDocuments(userIds.map((userId) => getUserRef(firestore, userId)));
    return users
      .filter((user) => user.photoUrl && !user.suspendedAt)
      .map(({ id, photoUrl }) => ({ userId: id, photoUrl }));
  },
};
