import { createRosterEntry, requireWithinLimit } from '@cupside/domain';
import { createId } from '../core/createId.js';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useRosterQuery } from '../tournament/tournamentQueries.js';

/** Queued roster edits. Each resolves once storage holds it, and rejects with the code that the server would give. */
export function useRosterEdits(tournamentId) {
  const { enqueueCommand } = useQueuedEdits();
  const rosterEntries = useRosterQuery(tournamentId).data ?? [];
  const getEntryPath = (playerId) => getTournamentPath(tournamentId, 'roster', playerId);
  const getTeamPath = (teamId) => getTournamentPath(tournamentId, 'teams', teamId);

  function requireRosterCapacity(teamId) {
    requireWithinLimit('playersPerTeam', rosterEntries.filter((entry) => entry.teamId === teamId).length + 1);
  }

  /** Adds a name-only player, and resolves to the new `playerId`. */
  async function addPlayer({ teamId, name, shirtNumber = null }) {
    requireRosterCapacity(teamId);
    const params = { tournamentId, teamId, playerId: createId(), name, shirtNumber };
    await enqueueCommand({
      commandName: 'addPlayer',
      params,
      label: { key: 'team.queueLabels.addPlayer', values: { name } },
      optimisticDocuments: [{ path: getEntryPath(params.playerId), fields: createRosterEntry(params) }],
      dependencyKeys: [getTeamPath(teamId)],
    });
    return params.playerId;
  }

  return { addPlayer };
}
