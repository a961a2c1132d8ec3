import { applyTournamentChanges, DomainError, getStatusChanges, requireValidTournamentUpdate } from '@cupside/domain';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useUnsentEdits } from '../queue/useUnsentEdits.js';

/** The `startsAt` and `endsAt` of changed dates in the phone's time zone, shown until the server derives its own. */
function estimateInstants({ startDate, endDate }) {
  return {
    ...(startDate && { startsAt: parseISO(startDate).getTime() }),
    ...(endDate && { endsAt: addDays(parseISO(endDate), 1).getTime() }),
  };
}

/** Queued edits of `tournament`. Each resolves once storage holds it, and rejects with the code that the server would give. */
export function useTournamentEdits({ tournament, teams, matches }) {
  const tournamentId = tournament.id;
  const path = getTournamentPath(tournamentId);
  const { enqueueCommand } = useQueuedEdits();
  const { waitingEntries, heldEntries } = useUnsentEdits({ tournamentId });

  /** `changes` holds only the fields that the user edited. */
  async function updateTournament(changes) {
    const fields = applyTournamentChanges(tournament, changes);
    requireValidTournamentUpdate({ tournament, fields, teamCount: teams.length, matchCount: matches.length });
    await enqueueCommand({
      commandName: 'updateTournament',
      params: { tournamentId, changes },
      label: { key: 'organizer.queueLabels.updateTournament', values: { name: fields.name } },
      optimisticDocuments: [{ path, fields: { ...changes, ...estimateInstants(changes) } }],
    });
  }

  /** A closed tournament refuses edits, so closing must never be sent before an earlier edit that gets held. */
  async function changeStatus(transition) {
    const fields = getStatusChanges({ tournament, transition, matches });
    const isClosing = transition !== 'reopen';
    if (isClosing && heldEntries.length > 0) {
      throw new DomainError('held-edits-remain', `tournamentId=${tournamentId} has ${heldEntries.length} held entries`);
    }
    await enqueueCommand({
      commandName: 'setTournamentStatus',
      params: { tournamentId, transition },
      label: { key: `organizer.queueLabels.${transition}`, values: { name: tournament.name } },
      optimisticDocuments: [{ path, fields }],
      dependencyKeys: isClosing ? [...new Set(waitingEntries.flatMap((entry) => entry.resourceKeys))] : [],
    });
  }

  return { updateTournament, changeStatus };
}
