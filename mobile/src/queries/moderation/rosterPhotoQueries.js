import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { getCommandKey } from '../core/useCommandQuery.js';
import { useBlockedUserIds } from './blockQueries.js';
import { createPhotoLoader } from './createPhotoLoader.js';

/**
 * Loads the photos of `rosterEntries` that no block hides. Names never wait for photos, so this has no loading or error
 * state: `photoUrlsByPlayerId` holds what has loaded so far.
 */
export function useRosterPhotos(tournamentId, rosterEntries) {
  const { api } = useAdapters();
  const blockedUserIds = useBlockedUserIds();
  const loadPhotoUrl = useMemo(() => createPhotoLoader(api, tournamentId), [api, tournamentId]);
  const entries = [...new Set(rosterEntries)].filter((entry) => entry?.hasPhoto && !blockedUserIds.has(entry.userId));
  const queries = useQueries({
    queries: entries.map((entry) => ({
      queryKey: getCommandKey('listRosterPhotos', { tournamentId, playerId: entry.id, userId: entry.userId }),
      queryFn: () => loadPhotoUrl(entry),
      meta: { isPersisted: true },
    })),
  });
  return {
    photoUrlsByPlayerId: new Map(entries.map((entry, index) => [entry.id, queries[index].data])),
    refetchPhotos: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
