import { useCommandMutation } from '../core/useCommandMutation.js';

const COMMAND_NAMES = {
  promote: 'promoteMember',
  demote: 'demoteMember',
  transfer: 'transferOwnership',
  remove: 'removeMember',
  restore: 'restoreMember',
};

/** `action` is one of `listMemberActions`. Takes `{ tournamentId, userId }`, and for `remove` also `revokesUsedLink`. */
export const useMemberActionMutation = (action) => useCommandMutation(COMMAND_NAMES[action]);

/** Takes `{ tournamentId, playerId, userId }`. */
export const useMergePlayerMutation = () => useCommandMutation('mergePlayer');

/** Takes `{ tournamentId }`. */
export const useLeaveTournamentMutation = () => useCommandMutation('leaveTournament');
