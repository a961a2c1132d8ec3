import { useQueryClient } from '@tanstack/react-query';
import { useCommandMutation } from '../core/useCommandMutation.js';
import { getMemberListsKey } from './useMemberListQuery.js';

const COMMAND_NAMES = {
  promote: 'promoteMember',
  demote: 'demoteMember',
  transfer: 'transferOwnership',
  remove: 'removeMember',
  restore: 'restoreMember',
};

/** Stays pending until the open member lists, which have no listener, show the outcome. */
function useMemberMutation(commandName) {
  const queryClient = useQueryClient();
  return useCommandMutation(commandName, {
    onSettled: (_result, _error, { tournamentId }) =>
      queryClient.invalidateQueries({ queryKey: getMemberListsKey(tournamentId) }),
  });
}

/** `action` is one of `listMemberActions`. Takes `{ tournamentId, userId }`, and for `remove` also `revokesUsedLink`. */
export const useMemberActionMutation = (action) => useMemberMutation(COMMAND_NAMES[action]);

/** Takes `{ tournamentId, playerId, userId }`. */
export const useMergePlayerMutation = () => useMemberMutation('mergePlayer');

/** Takes `{ tournamentId }`. */
export const useLeaveTournamentMutation = () => useCommandMutation('leaveTournament');
