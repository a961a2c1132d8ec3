import { indexMembers, isMergeableEntry } from '@cupside/domain';
import { useDerivedQuery } from '../core/combineQueries.js';
import { getTournamentPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useIsOrganizer } from '../tournament/membershipQueries.js';

function groupMembers(memberships) {
  const members = indexMembers(memberships);
  const listByState = (state) => members.filter((member) => member.state === state);
  return { approved: listByState('approved'), removed: listByState('removed') };
}

/** `{ approved, removed }`: the memberships in each state, ready for `searchMembers`. Only an organizer may read them. */
export function useMembersQuery(tournamentId) {
  const source = {
    path: getTournamentPath(tournamentId, 'memberships'),
    filters: [['state', 'in', ['approved', 'removed']]],
  };
  return useDerivedQuery(useLiveQuery(source), groupMembers);
}

/** Whether the user may merge the roster entry `player` into a member. */
export function useCanMergePlayer(player) {
  const isOrganizer = useIsOrganizer(player.tournamentId);
  const holderQuery = useLiveQuery(
    { path: getTournamentPath(player.tournamentId, 'memberships', player.userId ?? player.id) },
    { enabled: isOrganizer && Boolean(player.userId) },
  );
  return isOrganizer && isMergeableEntry(player, holderQuery.data);
}
