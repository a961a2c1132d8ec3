/** Oldest first. */
export function compareStoryOrder(first, second) {
  return first.createdAt - second.createdAt || first.id.localeCompare(second.id);
}

/** The first unseen story of the ordered `stories`, or the first of all when every one `isSeen`. */
export function findOpeningStory(stories) {
  return stories.find(({ isSeen }) => !isSeen) ?? stories[0];
}

/** The index of `story` in the ordered `stories`, or of its successor if it has been removed; -1 if there is neither. */
export function findStoryIndex(stories, story) {
  return stories.findIndex((candidate) => compareStoryOrder(candidate, story) >= 0);
}
