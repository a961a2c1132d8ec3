import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useSession } from '../session/SessionContext.js';

export const isApproved = (membership) => membership?.state === 'approved';
export const isOrganizer = (membership) => isApproved(membership) && membership.role === 'organizer';

/** The user's own membership, or `null`. */
export function useMembershipQuery(tournamentId) {
  const { userId } = useSession();
  return useLiveQuery({ path: getTournamentPath(tournamentId, 'memberships', userId) });
}

export function useIsOrganizer(tournamentId) {
  return isOrganizer(useMembershipQuery(tournamentId).data);
}

/** The user's memberships of every tournament, in any state. */
export function useMyMembershipsQuery() {
  const { userId } = useSession();
  return useLiveQuery({ path: 'memberships', isCollectionGroup: true, filters: [['userId', '==', userId]] });
}
