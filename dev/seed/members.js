import { buildMembership } from '../../functions/src/firestore/memberships.js';
import { getMembershipsRef } from '../../functions/src/firestore/refs.js';
import { buildEventEdit, editMatch } from './tournaments.js';

/** Writes a membership of `user` directly, as an approved follower unless `fields` says otherwise. */
export function writeMembership({ firestore }, { tournamentId, user, ...fields }) {
  return getMembershipsRef(firestore, { tournamentId })
    .doc(user.id)
    .set(buildMembership({ tournamentId, user, role: 'follower', state: 'approved', now: Date.now(), ...fields }));
}

/** Starts `match`, and records a goal for its home team by each of `playerIds`. */
export function recordHomeGoals(organizer, match, playerIds) {
  const goalEdits = playerIds.map((playerId) => buildEventEdit({ teamId: match.homeTeamId, playerId }));
  return editMatch(organizer, match, { type: 'start', startedAt: Date.now() }, ...goalEdits);
}
