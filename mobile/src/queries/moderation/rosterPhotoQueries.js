import { useMemo } from 'react';
import { mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { indexById, useRosterQuery } from '../tournament/tournamentQueries.js';
import { useBlockedUserIds } from './blockQueries.js';

/**
 * The roster, with a `photoUrl` on each entry whose photo no block hides. With `photoTeamId`, only that team's photos are
 * loaded. The names never wait for the photos.
 */
export function useRosterWithPhotosQuery(tournamentId, { photoTeamId } = {}) {
  const rosterQuery = useRosterQuery(tournamentId);
  const entries = rosterQuery.data;
  const hasPhotos = Boolean(entries?.some((entry) => entry.hasPhoto));
  const photosQuery = useCommandQuery(
    'listRosterPhotos',
    { tournamentId, teamId: photoTeamId },
    { enabled: hasPhotos },
  );
  const photos = photosQuery.data;
  const blockedUserIds = useBlockedUserIds();

  const entriesWithPhotos = useMemo(() => {
    const photoUrlsByUserId = new Map(photos?.map(({ userId, photoUrl }) => [userId, photoUrl]));
    return entries?.map((entry) =>
      entry.hasPhoto && !blockedUserIds.has(entry.userId)
        ? { ...entry, photoUrl: photoUrlsByUserId.get(entry.userId) }
        : entry,
    );
  }, [entries, photos, blockedUserIds]);

  const refetchRosterAndPhotos = () => Promise.all([rosterQuery.refetch(), hasPhotos && photosQuery.refetch()]);
  return mapQuery({ ...rosterQuery, refetch: refetchRosterAndPhotos }, entriesWithPhotos);
}

export const useRosterWithPhotosByIdQuery = (tournamentId) =>
  useDerivedQuery(useRosterWithPhotosQuery(tournamentId), indexById);
