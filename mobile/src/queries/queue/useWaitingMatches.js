import { useMemo } from 'react';
import { useSession } from '../session/SessionContext.js';
import { changesMatchRecords } from './matchOverlay.js';
import { readLocalState } from './readLocalState.js';
import { useQueueEntries } from './useQueueState.js';

/** The matches of every tournament that queued edits change, with those edits applied. */
export function useWaitingMatches() {
  const { queryClient } = useSession();
  const entries = useQueueEntries();
  return useMemo(() => {
    const tournamentIds = new Set(entries.filter(changesMatchRecords).map((entry) => entry.tournamentId));
    return [...tournamentIds]
      .flatMap((tournamentId) => [...readLocalState({ queryClient, tournamentId, entries }).recordsById.values()])
      .map((record) => record.match)
      .filter((match) => match.isWaiting);
  }, [queryClient, entries]);
}
