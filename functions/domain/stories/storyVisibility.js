/** `stories` without those of `blockedUserIds`, each with `isSeen`. The stories of `userId` count as seen. */
export function listVisibleStories({ stories, views, userId, blockedUserIds }) {
  const seenIds = new Set(views.map(({ storyId }) => storyId));
  return stories
    .filter(({ authorId }) => !blockedUserIds.has(authorId))
    .map((story) => ({ ...story, isSeen: story.authorId === userId || seenIds.has(story.id) }));
}

/** What the member `userId` may do with `story`. An author deletes it, and an organizer removes another's. */
export function listStoryActions({ story, userId, isOrganizer }) {
  if (story.authorId === userId) return ['delete'];
  return isOrganizer ? ['report', 'block', 'remove'] : ['report', 'block'];
}
