import { useQueryClient } from '@tanstack/react-query';
import { getSourceKey, getTournamentPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { useCommandQuery } from '../core/useCommandQuery.js';
import { useSession } from '../session/SessionContext.js';

export const useTournamentPreviewQuery = (tournamentId) => useCommandQuery('getTournamentPreview', { tournamentId });

/** Stays pending until the membership is read again, so the screen never shows the previous state in between. */
function useMembershipMutation(commandName) {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  return useCommandMutation(commandName, {
    onSuccess(_result, { tournamentId }) {
      const path = getTournamentPath(tournamentId, 'memberships', userId);
      return queryClient.invalidateQueries({ queryKey: getSourceKey({ path }) });
    },
  });
}

export const useRequestAccessMutation = () => useMembershipMutation('requestAccess');
export const useWithdrawRequestMutation = () => useMembershipMutation('withdrawAccessRequest');
