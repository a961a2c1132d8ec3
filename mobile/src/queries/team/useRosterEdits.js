import { createRosterEntry, getPlayerChanges, isCaptain, listTeamPlayers, requireWithinLimit } from '@cupside/domain';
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
    requireWithinLimit('playersPerTeam', listTeamPlayers(rosterEntries, teamId).length + 1);
  }

  function listCaptaincyChanges(player, team) {
    return isCaptain(player, team) ? [{ path: getTeamPath(team.id), fields: { captainId: null } }] : [];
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

  async function updatePlayer({ player, name, shirtNumber }) {
    const params = { tournamentId, playerId: player.id, name, shirtNumber };
    await enqueueCommand({
      commandName: 'updatePlayer',
      params,
      label: { key: 'team.queueLabels.updatePlayer', values: { name } },
      optimisticDocuments: [{ path: getEntryPath(player.id), fields: getPlayerChanges(player, params) }],
    });
  }

  async function removePlayer({ player, team }) {
    await enqueueCommand({
      commandName: 'removePlayer',
      params: { tournamentId, playerId: player.id },
      label: { key: 'team.queueLabels.removePlayer', values: { name: player.name, teamName: team.name } },
      optimisticDocuments: [
        { path: getEntryPath(player.id), fields: { teamId: null, captaincyClaim: null } },
        ...listCaptaincyChanges(player, team),
      ],
    });
  }

  async function transferPlayer({ player, fromTeam, toTeam }) {
    requireRosterCapacity(toTeam.id);
    await enqueueCommand({
      commandName: 'transferPlayer',
      params: { tournamentId, playerId: player.id, teamId: toTeam.id },
      label: { key: 'team.queueLabels.transferPlayer', values: { name: player.name, teamName: toTeam.name } },
      optimisticDocuments: [
        { path: getEntryPath(player.id), fields: { teamId: toTeam.id, captaincyClaim: null } },
        ...listCaptaincyChanges(player, fromTeam),
      ],
      dependencyKeys: [getTeamPath(toTeam.id)],
    });
  }

  return { addPlayer, updatePlayer, removePlayer, transferPlayer };
}
