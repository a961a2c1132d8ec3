import { buildImportedDocuments, importTeamsParamsSchema, parseParams } from '@cupside/domain';
import { useMutation } from '@tanstack/react-query';
import { createId } from '../core/createId.js';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';

function buildImportedTeam({ teamId, name, existingTeam, newPlayers }) {
  return {
    teamId,
    isNew: !existingTeam,
    name,
    players: newPlayers.map((player) => ({ ...player, playerId: createId() })),
  };
}

/** Queues a plan of `planTeamImport` as one command. */
export function useTeamImportMutation({ tournament, teams, rosterEntries }) {
  const { enqueueCommand } = useQueuedEdits();
  const getPath = (...segments) => getTournamentPath(tournament.id, ...segments);

  async function importTeams({ plannedTeams }) {
    const importedTeams = plannedTeams.map(buildImportedTeam).filter((team) => team.isNew || team.players.length > 0);
    const params = parseParams(importTeamsParamsSchema, { tournamentId: tournament.id, teams: importedTeams });
    const { newTeams, newRosterEntries } = buildImportedDocuments({ tournament, teams, rosterEntries, params });
    await enqueueCommand({
      commandName: 'importTeams',
      params,
      label: { key: 'teamImport.queueLabel', values: { count: importedTeams.length } },
      optimisticDocuments: [
        ...newTeams.map((team) => ({ path: getPath('teams', team.id), fields: team })),
        ...newRosterEntries.map((entry) => ({ path: getPath('roster', entry.id), fields: entry })),
      ],
      dependencyKeys: importedTeams.filter((team) => !team.isNew).map((team) => getPath('teams', team.teamId)),
    });
  }

  return useMutation({ mutationFn: importTeams });
}
