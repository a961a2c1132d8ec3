import { isTournamentOpen } from '../tournaments/tournamentStatus.js';

/** A former owner was never promoted, and has served since the tournament's creation. */
const getServiceStart = ({ membership }) => membership.promotedAt ?? membership.requestedAt;

/**
 * What happens to `tournament` when its owner deletes their account. `organizers` are `{ membership, user }`.
 * `outcome` is `transferred` (to `successor`), `cancelled`, or `archived` if it has already ended.
 */
export function planOwnerDeletion({ tournament, organizers }) {
  const [longestServing] = organizers
    .filter(({ membership }) => membership.state === 'approved' && membership.userId !== tournament.organizerId)
    .filter(({ user }) => !user.deletedAt && !user.suspendedAt)
    .sort((first, second) => getServiceStart(first) - getServiceStart(second));
  if (longestServing) return { outcome: 'transferred', successor: longestServing.user };
  return { outcome: isTournamentOpen(tournament) ? 'cancelled' : 'archived', successor: null };
}
