import { compareStoryOrder, listVisibleStories } from '@cupside/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { logError } from '../../adapters/logError.js';
import { combineQueries, mapQuery } from '../core/combineQueries.js';
import { getTournamentPath, getUserPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { getCommandKey, useCommandQuery } from '../core/useCommandQuery.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useBlockedUserIds } from '../moderation/blockQueries.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useSession } from '../session/SessionContext.js';

const STORIES_STALE_TIME_MS = 60_000;

const getViewsPath = (userId) => `${getUserPath(userId)}/storyViews`;

/** The published stories, oldest first, each with `author` and `isSeen`. It stays empty of data for a guest. */
export function useStoriesQuery(tournamentId) {
  const { user } = useSession();
  const enabled = !user.isGuest;
  const blockedUserIds = useBlockedUserIds();
  const query = combineQueries({
    stories: useCommandQuery('listStories', { tournamentId }, { enabled, staleTime: STORIES_STALE_TIME_MS }),
    // Unfiltered, because only then does a queued view show at once.
    views: useLiveQuery({ path: getViewsPath(user.id) }, { enabled }),
  });
  const { stories, views } = query.data ?? {};

  const data = useMemo(
    () => stories && listVisibleStories({ stories, views, userId: user.id, blockedUserIds }),
    [stories, views, blockedUserIds, user.id],
  );
  return mapQuery(query, data);
}

export function useHasUnseenStories(tournamentId) {
  return useStoriesQuery(tournamentId).data?.some(({ isSeen }) => !isSeen) ?? false;
}

/**
 * `{ stories, unpublishedStories }`, the latter being the user's own pending and rejected ones. No listener updates
 * `stories`, so they reload when `isFocused` turns true and when the user's own published ones change.
 */
export function useStoryFeedQuery(tournamentId, { isFocused }) {
  const { userId, queryClient } = useSession();
  const storiesQuery = useStoriesQuery(tournamentId);
  const ownQuery = useLiveQuery({
    path: getTournamentPath(tournamentId, 'stories'),
    filters: [['authorId', '==', userId]],
  });
  const ownPublishedCount = ownQuery.data?.filter(({ moderation }) => moderation === 'approved').length;

  useEffect(() => {
    if (!isFocused || ownPublishedCount === undefined) return;
    const filter = { queryKey: getCommandKey('listStories', { tournamentId }) };
    // A first request that is still in flight would be shared, and it may predate the change.
    queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  }, [queryClient, tournamentId, isFocused, ownPublishedCount]);

  const unpublishedStories = ownQuery.data
    ?.filter(({ moderation }) => moderation !== 'approved')
    .sort(compareStoryOrder);
  return combineQueries({ stories: storiesQuery, unpublishedStories: mapQuery(ownQuery, unpublishedStories) });
}

/** Returns `markStorySeen(storyId)`, which works offline. */
export function useMarkStorySeen(tournamentId) {
  const { userId } = useSession();
  const { enqueueWrite } = useQueuedEdits();
  return useCallback(
    (storyId) =>
      enqueueWrite({
        path: `${getViewsPath(userId)}/${storyId}`,
        fields: { storyId, tournamentId, userId, viewedAt: Date.now() },
        label: { key: 'story.viewer.queueLabel' },
      }).catch(logError),
    [enqueueWrite, tournamentId, userId],
  );
}

/** Takes `{ tournamentId, storyId }`. */
export function useDeleteStoryMutation() {
  const { queryClient } = useSession();
  return useCommandMutation('deleteStory', {
    onSuccess: (_result, { tournamentId, storyId }) =>
      queryClient.setQueryData(getCommandKey('listStories', { tournamentId }), (stories) =>
        stories?.filter(({ id }) => id !== storyId),
      ),
  });
}
