import { getNotificationCategory } from '@cupside/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { logError } from '../../adapters/logError.js';
import { NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { useDerivedQuery } from '../core/combineQueries.js';
import { getSourceKey, getUserPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useSession } from '../session/SessionContext.js';
import { isApproved, useMyMembershipsQuery } from '../tournament/membershipQueries.js';

const INBOX_SIZE = 100;

const getInboxSource = (userId) => ({
  path: `${getUserPath(userId)}/notifications`,
  order: ['createdAt', 'desc'],
  limit: INBOX_SIZE,
});

/** Firestore's TTL deletion is late, and match notifications are private again once access has ended. */
function listVisibleEntries(notifications, memberships) {
  const hasAccess = ({ tournamentId }) =>
    !memberships ||
    memberships.some((membership) => membership.tournamentId === tournamentId && isApproved(membership));
  return notifications.filter(
    (notification) =>
      notification.deleteAt > Date.now() && (!getNotificationCategory(notification) || hasAccess(notification)),
  );
}

/** The newest inbox entries, newest first. */
export function useInboxQuery() {
  const { userId } = useSession();
  const memberships = useMyMembershipsQuery().data;
  const deriveEntries = useCallback((notifications) => listVisibleEntries(notifications, memberships), [memberships]);
  return useDerivedQuery(useLiveQuery(getInboxSource(userId)), deriveEntries);
}

export const listUnreadIds = (notifications = []) => notifications.filter(({ readAt }) => !readAt).map(({ id }) => id);

/**
 * Returns `markAsRead(notificationIds)`. Read marks bypass the edit queue, so that they never count as unsent edits;
 * offline, the SDK holds them for as long as the app runs.
 */
export function useMarkAsRead() {
  const { api } = useAdapters();
  const { userId } = useSession();
  const queryClient = useQueryClient();

  return useCallback(
    (notificationIds) => {
      const source = getInboxSource(userId);
      const fields = { readAt: Date.now() };
      queryClient.setQueryData(getSourceKey(source), (notifications) =>
        notifications?.map((entry) => (notificationIds.includes(entry.id) ? { ...entry, ...fields } : entry)),
      );
      for (const id of notificationIds) {
        api.writeDocument({ path: `${source.path}/${id}`, fields }).catch((error) => {
          if (error.code !== NETWORK_ERROR_CODE) logError(error);
        });
      }
    },
    [api, queryClient, userId],
  );
}
