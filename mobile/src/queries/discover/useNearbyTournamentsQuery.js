import { listNearbyTournaments, roundPosition } from '@cupside/domain';
import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useDerivedQuery } from '../core/combineQueries.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { isOrganizer, useMyMembershipsQuery } from '../tournament/membershipQueries.js';

const STORED_RESULT_KEY = ['lastNearbyTournaments'];

const getAccessState = (membership) => (isOrganizer(membership) ? 'organizer' : (membership?.state ?? 'none'));

/** Stores the last search result in id order, because its order by distance would reveal the position. */
function useStoredResultQuery({ data, dataUpdatedAt, isPlaceholderData }) {
  const queryClient = useQueryClient();
  const storedQuery = useQuery({ queryKey: STORED_RESULT_KEY, queryFn: skipToken, meta: { isPersisted: true } });

  useEffect(() => {
    if (!data || isPlaceholderData) return;
    const tournaments = [...data].sort((first, second) => first.id.localeCompare(second.id));
    queryClient.setQueryData(STORED_RESULT_KEY, tournaments, { updatedAt: dataUpdatedAt });
  }, [queryClient, data, dataUpdatedAt, isPlaceholderData]);

  return storedQuery;
}

/** The search around `position`. When it fails, the stored result is its data, unless that is from another area. */
function useSearchQuery(position) {
  // The key holds the rounded position, so this query is not stored.
  const searchQuery = useCommandQuery('findNearbyTournaments', roundPosition(position), {
    isPersisted: false,
    placeholderData: keepPreviousData,
  });
  const { data = [], dataUpdatedAt } = useStoredResultQuery(searchQuery);
  const { error, refetch } = searchQuery;
  const usesStoredResult = error && !searchQuery.data && listNearbyTournaments(data, position).length > 0;
  return usesStoredResult ? { data, dataUpdatedAt, error, refetch } : searchQuery;
}

/**
 * The tournaments within 20 km of the exact `position`, nearest first. Each has its `distanceMeters` and an
 * `accessState`: `none`, `organizer` or the membership's state.
 */
export function useNearbyTournamentsQuery(position) {
  const memberships = useMyMembershipsQuery().data;
  const query = useSearchQuery(position);
  const listEntries = useCallback(
    (tournaments) =>
      listNearbyTournaments(tournaments, position).map((tournament) => ({
        ...tournament,
        accessState: getAccessState(memberships?.find(({ tournamentId }) => tournamentId === tournament.id)),
      })),
    [position, memberships],
  );
  return useDerivedQuery(query, listEntries);
}
