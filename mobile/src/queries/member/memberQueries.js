import { isMergeableEntry } from '@cupside/domain';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';

/** Whether the user may merge the roster entry `player` into a member. */
export function useCanMergePlayer(player) {
  const isOrganizer = useIsOrganizer(player.tournamentId);
  const holderQuery = useLiveQuery(
    { path: getTournamentPath(player.tournamentId, 'memberships', player.userId ?? player.id) },
    { enabled: isOrganizer && Boolean(player.userId) },
  );
  return isOrganizer && isMergeableEntry(player, holderQuery.data);
}
