import { listNearbyTournaments, roundPosition } from '@cupside/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDerivedQuery } from '../core/combineQueries.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { isOrganizer, useMyMembershipsQuery } from '../tournament/membershipQueries.js';

const getAccessState = (membership) => (isOrganizer(membership) ? 'organizer' : (membership?.state ?? 'none'));

/**
 * The tournaments within 20 km of the exact `position`, nearest first. Each has its `distanceMeters` and an
 * `accessState`: `none`, `organizer` or the membership's state.
 */
export function useNearbyTournamentsQuery(position) {
  const memberships = useMyMembershipsQuery().data;
  // Both the key and the result reveal the position, so neither is stored.
  const query = useCommandQuery('findNearbyTournaments', roundPosition(position), {
    isPersisted: false,
    placeholderData: keepPreviousData,
  });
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
