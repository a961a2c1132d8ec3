import { compareStoryOrder, createObjectSchema, getDisplayName, idSchema } from '@cupside/domain';
import { listHiddenUserIds } from '../../firestore/blocks.js';
import { getStoriesRef, getUserRef } from '../../firestore/refs.js';
import { requireMember, requireRegisteredUser } from '../authorization.js';

const buildAuthor = (user) => ({ playerId: user.playerId, name: getDisplayName(user), photoUrl: user.photoUrl });

async function getVisibleAuthorsById({ firestore, reader }, stories, hiddenUserIds) {
  const userIds = [...new Set(stories.map(({ authorId }) => authorId))].filter((id) => !hiddenUserIds.has(id));
  const users = await reader.findDocuments(userIds.map((userId) => getUserRef(firestore, userId)));
  const activeUsers = users.filter((user) => user && !user.deletedAt && !user.suspendedAt);
  return new Map(activeUsers.map((user) => [user.id, buildAuthor(user)]));
}

/** The approved stories, oldest first, without those of blocked, blocking, suspended or deleted authors. */
export const listStories = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema }),
  authorizeCaller(context) {
    requireRegisteredUser(context);
    requireMember(context);
  },
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, params } = context;
    const [stories, hiddenUserIds] = await Promise.all([
      reader.listDocuments(getStoriesRef(firestore, params).where('moderation', '==', 'approved')),
      listHiddenUserIds(context),
    ]);
    const authorsById = await getVisibleAuthorsById(context, stories, hiddenUserIds);
    return stories
      .filter(({ authorId }) => authorsById.has(authorId))
      .map((story) => ({ ...story, author: authorsById.get(story.authorId) }))
      .sort(compareStoryOrder);
  },
};
