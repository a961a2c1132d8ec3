import { computePlayerStats, computeStandings, splitMatchRecords } from '@cupside/domain';
import { useMemo } from 'react';
import { combineQueries, mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useMatchRecordsQuery } from './matchQueries.js';
import { useIsOrganizer } from './membershipQueries.js';
import { useTeamsQuery } from './tournamentQueries.js';

// Followers read what the stats job stored. An organizer's phone runs the same functions itself, so queued edits count.

const getStoredRows = (stats) => stats?.rows ?? [];
const computePlayerRows = (records) => computePlayerStats(splitMatchRecords(records));

function useStoredStatsQuery(tournamentId, statsName, options) {
  return useDerivedQuery(
    useLiveQuery({ path: getTournamentPath(tournamentId, 'stats', statsName) }, options),
    getStoredRows,
  );
}

export function useStandingsQuery(tournamentId) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const teamsQuery = useTeamsQuery(tournamentId);
  const recordsQuery = useMatchRecordsQuery(tournamentId, { enabled: isOrganizer });
  const storedQuery = useStoredStatsQuery(tournamentId, 'standings', { enabled: !isOrganizer });
  const teams = teamsQuery.data;
  const records = isOrganizer ? recordsQuery.data : undefined;
  const localRows = useMemo(
    () => teams && records && computeStandings({ teams, ...splitMatchRecords(records) }),
    [teams, records],
  );
  return isOrganizer ? mapQuery(combineQueries({ teamsQuery, recordsQuery }), localRows) : storedQuery;
}

export function usePlayerStatsQuery(tournamentId, { enabled = true } = {}) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const localQuery = useDerivedQuery(useMatchRecordsQuery(tournamentId, { enabled: isOrganizer }), computePlayerRows);
  const storedQuery = useStoredStatsQuery(tournamentId, 'players', { enabled: enabled && !isOrganizer });
  return isOrganizer ? localQuery : storedQuery;
}
