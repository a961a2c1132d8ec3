import { useMemo } from 'react';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { useBlockedUserIds } from './blockQueries.js';

/** A `Map` from user id to photo URL for the players of `entries`, without the users whom a block hides. */
export function useRosterPhotos(tournamentId, entries) {
  const enabled = entries.some((entry) => entry.hasPhoto);
  const photos = useCommandQuery('listRosterPhotos', { tournamentId }, { enabled }).data;
  const blockedUserIds = useBlockedUserIds();
  return useMemo(() => {
    const visiblePhotos = (photos ?? []).filter(({ userId }) => !blockedUserIds.has(userId));
    return new Map(visiblePhotos.map(({ userId, photoUrl }) => [userId, photoUrl]));
  }, [photos, blockedUserIds]);
}
