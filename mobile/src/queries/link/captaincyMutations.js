import { useQueryClient } from '@tanstack/react-query';
import { getTournamentPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useSession } from '../session/SessionContext.js';

/** Takes `{ tournamentId, teamId, playerId }`. `playerId` is the new captain, or `null` to decline every claim. */
export function useDecideClaimsMutation() {
  const queryClient = useQueryClient();
  return useCommandMutation('decideCaptaincyClaims', {
    onSuccess: (_result, { tournamentId }) =>
      queryClient.invalidateQueries({ queryKey: ['tournaments', tournamentId, 'roster'] }),
  });
}

/** Returns `leaveTeam(team)`, a queued edit that resolves once storage holds it. */
export function useLeaveTeam() {
  const { user } = useSession();
  const { enqueueCommand } = useQueuedEdits();

  return function leaveTeam({ id: teamId, tournamentId, name, captainId }) {
    const entryChange = {
      path: getTournamentPath(tournamentId, 'roster', user.playerId),
      fields: { teamId: null, captaincyClaim: null },
    };
    const teamChange = { path: getTournamentPath(tournamentId, 'teams', teamId), fields: { captainId: null } };
    return enqueueCommand({
      commandName: 'leaveTeam',
      params: { tournamentId, teamId },
      label: { key: 'link.leave.queueLabel', values: { name } },
      optimisticDocuments: captainId === user.id ? [entryChange, teamChange] : [entryChange],
    });
  };
}
