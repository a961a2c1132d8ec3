import { rankPlayers } from '@cupside/domain';
import { useState } from 'react';
import { combineQueries, mapQuery, useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveSources } from '../core/useLiveSources.js';
import { useRosterPhotos } from '../moderation/rosterPhotoQueries.js';
import { useIsOrganizer } from './membershipQueries.js';
import { usePlayerStatsQuery } from './statsQueries.js';
import { indexById, useRosterQuery, useTeamsByIdQuery } from './tournamentQueries.js';

export const LEADERBOARD_CATEGORIES = ['goals', 'appearances', 'cards'];
export const LEADERBOARD_PAGE_SIZE = 20;

/** A query with `getEntry(playerId)`, which is `undefined` while that entry loads and `null` if it does not exist. */
function useRosterEntriesQuery(tournamentId, playerIds) {
  const isOrganizer = useIsOrganizer(tournamentId);
  const organizerQuery = useDerivedQuery(useRosterQuery(tournamentId, { enabled: isOrganizer }), indexById);
  const followerQueries = useLiveSources(
    isOrganizer ? [] : playerIds.map((playerId) => ({ path: getTournamentPath(tournamentId, 'roster', playerId) })),
  );
  if (isOrganizer) {
    const rosterById = organizerQuery.data;
    return { ...organizerQuery, getEntry: (playerId) => rosterById && (rosterById.get(playerId) ?? null) };
  }
  return {
    ...combineQueries(followerQueries),
    getEntry: (playerId) => followerQueries[playerIds.indexOf(playerId)].data,
  };
}

/**
 * The first `pageCount` pages of `category`: `{ rows, teamsById, hasNextPage }`. Each row of `rankPlayers` has its
 * `photoUrl` and its roster `entry`, which is `undefined` while it loads. Without `isLive`, the stats have no listener.
 */
export function useLeaderboardQuery(tournamentId, { category, pageCount, isLive }) {
  const statsQuery = usePlayerStatsQuery(tournamentId, { enabled: isLive });
  const teamsQuery = useTeamsByIdQuery(tournamentId);
  const rankCategory = (name) => rankPlayers({ rows: statsQuery.data ?? [], category: name });
  const rankedRows = rankCategory(category);
  const pageRows = rankedRows.slice(0, pageCount * LEADERBOARD_PAGE_SIZE);
  // Every category's first page is loaded, so that switching is instant and works offline.
  const firstPageRows = LEADERBOARD_CATEGORIES.flatMap((name) => rankCategory(name).slice(0, LEADERBOARD_PAGE_SIZE));
  const playerIds = [...new Set([...firstPageRows, ...pageRows].map((row) => row.playerId))];
  const entriesQuery = useRosterEntriesQuery(tournamentId, playerIds);
  const entries = pageRows.map((row) => entriesQuery.getEntry(row.playerId));
  const { photoUrlsByPlayerId, refetchPhotos } = useRosterPhotos(tournamentId, entries);
  const query = combineQueries({ statsQuery, teamsQuery, entriesQuery });

  // Only the first load waits for every entry: a new scorer or page must not replace the list with its skeleton.
  const [hasLoaded, setHasLoaded] = useState(false);
  const isPartlyCached = Boolean(entriesQuery.error) && entries.some(Boolean);
  if (!hasLoaded && (query.data || isPartlyCached)) setHasLoaded(true);

  const data = {
    rows: pageRows.map((row, index) => ({
      ...row,
      entry: entries[index],
      photoUrl: photoUrlsByPlayerId.get(row.playerId),
    })),
    teamsById: teamsQuery.data,
    hasNextPage: pageRows.length < rankedRows.length,
  };
  return mapQuery(
    { ...query, refetch: () => Promise.all([query.refetch(), refetchPhotos()]) },
    hasLoaded && statsQuery.data && teamsQuery.data ? data : undefined,
  );
}
