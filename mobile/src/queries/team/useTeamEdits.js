import { createTeam, planTeamDeletion, requireUniqueTeamName } from '@cupside/domain';
import { createId } from '../core/createId.js';
import { getTournamentPath } from '../core/paths.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useMatchesQuery } from '../tournament/matchQueries.js';
import { useRosterQuery, useTeamsQuery, useTournamentQuery } from '../tournament/tournamentQueries.js';

/**
 * An organizer's queued team edits, for use once the tournament, its teams and its matches have loaded.
 * Each resolves once storage holds it, and rejects with the code that the server would give.
 */
export function useTeamEdits(tournamentId) {
  const { enqueueCommand, enqueueWithdrawal } = useQueuedEdits();
  const tournament = useTournamentQuery(tournamentId).data;
  const teams = useTeamsQuery(tournamentId).data;
  const matches = useMatchesQuery(tournamentId).data;
  const rosterEntries = useRosterQuery(tournamentId).data;
  const getPath = (...segments) => getTournamentPath(tournamentId, ...segments);

  async function addTeam({ name }) {
    const team = createTeam({ tournament, teams, teamId: createId(), name });
    await enqueueCommand({
      commandName: 'addTeam',
      params: { tournamentId, teamId: team.id, name },
      label: { key: 'team.queueLabels.addTeam', values: { name } },
      optimisticDocuments: [{ path: getPath('teams', team.id), fields: team }],
    });
  }

  async function renameTeam({ team, name }) {
    requireUniqueTeamName({ teams, teamId: team.id, name });
    await enqueueCommand({
      commandName: 'renameTeam',
      params: { tournamentId, teamId: team.id, name },
      label: { key: 'team.queueLabels.renameTeam', values: { previousName: team.name, name } },
      optimisticDocuments: [{ path: getPath('teams', team.id), fields: { name } }],
    });
  }

  async function deleteTeam(team) {
    const { deletedMatches } = planTeamDeletion({ teamId: team.id, matches });
    const releasedEntries = rosterEntries.filter((entry) => entry.teamId === team.id);
    await enqueueCommand({
      commandName: 'deleteTeam',
      params: { tournamentId, teamId: team.id },
      label: { key: 'team.queueLabels.deleteTeam', values: { name: team.name } },
      optimisticDocuments: [
        { path: getPath('teams', team.id), fields: null },
        ...releasedEntries.map((entry) => ({ path: getPath('roster', entry.id), fields: { teamId: null } })),
        ...deletedMatches.map((match) => ({ path: getPath('events', match.id), fields: null })),
        ...(deletedMatches.length > 0 ? [{ path: getPath(), fields: { status: 'draft' } }] : []),
      ],
    });
  }

  const setWithdrawal = (team, isWithdrawn) => enqueueWithdrawal({ tournamentId, teamId: team.id, isWithdrawn });

  return { addTeam, renameTeam, deleteTeam, setWithdrawal };
}
