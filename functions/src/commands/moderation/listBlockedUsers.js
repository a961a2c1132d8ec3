import { createObjectSchema, getDisplayName } from '@cupside/domain';
import { getBlocksRef } from '../../firestore/blocks.js';
import { getUserRef } from '../../firestore/refs.js';
import { requireRegisteredUser } from '../authorization.js';

async function listTournamentIds({ firestore, reader }, userId) {
  const memberships = await reader.listDocuments(
    firestore.collectionGroup('memberships').where('userId', '==', userId),
  );
  return memberships
    .filter(({ state }) => state === 'approved' || state === 'removed')
    .map(({ tournamentId }) => tournamentId);
}

/**
 * The names of the users whom the caller has blocked. A client can write a block for any user id, so a name is
 * returned only for someone who shares a tournament with the caller.
 */
export const listBlockedUsers = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireRegisteredUser,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, userId } = context;
    const blocks = await reader.listDocuments(getBlocksRef(firestore, userId));
    const users = await reader.findDocuments(blocks.map(({ blockedId }) => getUserRef(firestore, blockedId)));
    const existingUsers = users.filter((user) => user && !user.deletedAt);
    const [ownTournamentIds, ...tournamentIdsByIndex] = await Promise.all(
      [userId, ...existingUsers.map(({ id }) => id)].map((id) => listTournamentIds(context, id)),
    );
    return existingUsers
      .filter((_user, index) => tournamentIdsByIndex[index].some((id) => ownTournamentIds.includes(id)))
      .map((user) => ({ userId: user.id, playerId: user.playerId, name: getDisplayName(user) }));
  },
};
