import { compareMatchOrder } from '@cupside/domain';
import { useCallback, useMemo } from 'react';
import { combineQueries, mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { overlayMatchRecords } from '../queue/matchOverlay.js';
import { useQueueEntries } from '../queue/useQueueState.js';
import { useIsOrganizer } from './membershipQueries.js';
import { useCollectionQuery, useRosterQuery } from './tournamentQueries.js';

const sortMatches = (matches) => [...matches].sort(compareMatchOrder);
const listRecordMatches = (records) => sortMatches(records.map((record) => record.match));

/** Every match with its events, queued edits applied. Only an organizer's phone loads these. */
export function useMatchRecordsQuery(tournamentId, options) {
  const recordsQuery = useCollectionQuery(tournamentId, 'events', options);
  const rosterQuery = useRosterQuery(tournamentId, options);
  const entries = useQueueEntries();
  const records = recordsQuery.data;
  const rosterEntries = rosterQuery.data;
  const data = useMemo(
    () => records && rosterEntries && overlayMatchRecords({ tournamentId, records, rosterEntries, entries }).records,
    [tournamentId, records, rosterEntries, entries],
  );
  return mapQuery(combineQueries({ recordsQuery, rosterQuery }), data);
}

/** The matches in round order. */
export function useMatchesQuery(tournamentId) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const organizerQuery = useDerivedQuery(
    useMatchRecordsQuery(tournamentId, { enabled: isOrganizer }),
    listRecordMatches,
  );
  const followerQuery = useDerivedQuery(
    useCollectionQuery(tournamentId, 'matches', { enabled: !isOrganizer }),
    sortMatches,
  );
  return isOrganizer ? organizerQuery : followerQuery;
}

/** One `{ match, events }`, or `null` if the match no longer exists. */
export function useMatchRecordQuery(tournamentId, matchId) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const findRecord = useCallback((records) => records.find(({ id }) => id === matchId) ?? null, [matchId]);
  const organizerQuery = useDerivedQuery(useMatchRecordsQuery(tournamentId, { enabled: isOrganizer }), findRecord);
  const followerQuery = useLiveQuery(
    { path: getTournamentPath(tournamentId, 'events', matchId) },
    { enabled: !isOrganizer },
  );
  return isOrganizer ? organizerQuery : followerQuery;
}
