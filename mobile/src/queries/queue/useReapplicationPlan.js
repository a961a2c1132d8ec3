import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { createId } from '../core/createId.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';
import { getTournamentPath } from '../core/paths.js';
import { useSession } from '../session/SessionContext.js';
import { planReapplication } from './heldEntryResolution.js';
import { readLocalState } from './readLocalState.js';
import { useQueueEntries } from './useQueueState.js';

const RELOADED_COLLECTION_NAMES = ['events', 'roster', 'teams'];

/** Fetches all that a rebase reads. It fails without a connection, although the cache has data. */
export function useReloadTournamentMutation() {
  const { api } = useAdapters();
  const { queryClient } = useSession();
  const fetchPath = (path) => queryClient.fetchQuery({ ...getLiveQueryOptions(api, { path }), staleTime: 0 });
  return useMutation({
    mutationFn: (tournamentId) =>
      Promise.all([
        fetchPath(getTournamentPath(tournamentId)),
        ...RELOADED_COLLECTION_NAMES.map((name) => fetchPath(getTournamentPath(tournamentId, name))),
      ]),
  });
}

/**
 * The `planReapplication` of `commandIds`, with the match's `record`, `teams` and `rosterEntries` as they are without those edits.
 * It follows the cached matches through the caller's `useUnsentEdits`.
 */
export function useReapplicationPlan({ tournamentId, matchId, commandIds }) {
  const { queryClient } = useSession();
  const entries = useQueueEntries();
  const { api } = useAdapters();
  // Finishing or reopening the tournament changes the plan.
  useQuery({
    ...getLiveQueryOptions(api, { path: getTournamentPath(tournamentId) }),
    enabled: false,
    notifyOnChangeProps: ['data'],
  });
  const { recordsById, teams, rosterEntries } = readLocalState({ queryClient, tournamentId, entries });
  return {
    ...planReapplication({ queryClient, entries, createId }, commandIds),
    record: recordsById.get(matchId),
    teams,
    rosterEntries,
  };
}
