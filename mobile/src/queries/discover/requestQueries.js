import { useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { useLiveQuery } from '../core/useLiveQuery.js';

const sortOldestFirst = (requests) => [...requests].sort((first, second) => first.requestedAt - second.requestedAt);

/** The pending memberships, oldest first. Only an organizer may read them. */
export function usePendingRequestsQuery(tournamentId, options) {
  const source = { path: getTournamentPath(tournamentId, 'memberships'), filters: [['state', '==', 'pending']] };
  return useDerivedQuery(useLiveQuery(source, options), sortOldestFirst);
}

/** Takes `{ tournamentId, userIds, state }`, where `state` is `approved` or `denied`. */
export const useDecideRequestsMutation = () => useCommandMutation('decideAccessRequests');
