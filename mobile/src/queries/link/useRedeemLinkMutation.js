import { useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { getLiveQueryOptions } from '../core/getLiveQueryOptions.js';
import { getTournamentPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { useSession } from '../session/SessionContext.js';

/**
 * Takes `{ token, isRejoining }`, and resolves to `{ outcome, tournamentId, tournamentName, team, ownTeam }`.
 * It stays pending until the membership is read again, so the tournament never opens on its no-access screen.
 */
export function useRedeemLinkMutation(options) {
  const { api } = useAdapters();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  return useCommandMutation('redeemLink', {
    ...options,
    onSuccess({ tournamentId }) {
      const path = getTournamentPath(tournamentId, 'memberships', userId);
      return queryClient.prefetchQuery({ ...getLiveQueryOptions(api, { path }), staleTime: 0 });
    },
  });
}
