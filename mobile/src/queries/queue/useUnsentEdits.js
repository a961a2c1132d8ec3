import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { listHeldEntries } from '../../offline/listHeldEntries.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';
import { getTournamentPath } from '../core/paths.js';
import { getMatchKey } from './entryKeys.js';
import { changesMatchRecords, overlayMatchRecords } from './matchOverlay.js';
import { useQueueEntries } from './useQueueState.js';

const listData = (results) => results.map(({ data }) => data);

/** Follows one cached collection of each tournament, without requesting it. */
function useCachedCollections(tournamentIds, collectionName) {
  const { api } = useAdapters();
  const queries = tournamentIds.map((tournamentId) => ({
    ...getLiveQueryOptions(api, { path: getTournamentPath(tournamentId, collectionName) }),
    enabled: false,
  }));
  return useQueries({ queries, combine: listData });
}

/**
 * The queue entries that the server has not accepted: all of them, or those of one tournament or match.
 * `waitingEntries` go out by themselves. `heldEntries` were refused, no longer apply to the cached match, or depend on
 * such an entry; the `SyncQueue` screen resolves them, and until then their match takes no new edit.
 */
export function useUnsentEdits({ tournamentId, matchId } = {}) {
  const allEntries = useQueueEntries();
  const entries = useMemo(
    () => allEntries.filter((entry) => !tournamentId || entry.tournamentId === tournamentId),
    [allEntries, tournamentId],
  );
  const tournamentIds = useMemo(
    () => [...new Set(entries.filter(changesMatchRecords).map((entry) => entry.tournamentId))],
    [entries],
  );
  const recordLists = useCachedCollections(tournamentIds, 'events');
  const rosters = useCachedCollections(tournamentIds, 'roster');

  return useMemo(() => {
    const inapplicableEntries = tournamentIds.flatMap((id, index) => {
      const [records, rosterEntries] = [recordLists[index], rosters[index]];
      if (!records || !rosterEntries) return [];
      return overlayMatchRecords({ tournamentId: id, records, rosterEntries, entries }).heldEntries;
    });
    const heldEntries = new Set([...listHeldEntries(entries), ...inapplicableEntries]);
    const unsentEntries = entries.filter(({ status }) => status !== 'sent');
    return {
      waitingEntries: unsentEntries.filter(
        (entry) => !heldEntries.has(entry) && (!matchId || entry.params?.matchId === matchId),
      ),
      heldEntries: unsentEntries.filter(
        (entry) =>
          heldEntries.has(entry) && (!matchId || entry.resourceKeys.includes(getMatchKey(tournamentId, matchId))),
      ),
    };
  }, [entries, tournamentIds, recordLists, rosters, tournamentId, matchId]);
}
