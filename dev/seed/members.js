import { randomUUID } from 'node:crypto';
import { buildMembership } from '../../functions/src/firestore/memberships.js';
import { getMembershipsRef } from '../../functions/src/firestore/refs.js';
import { buildUser } from '../../functions/src/firestore/users.js';
import { buildEventEdit, editMatch } from './tournaments.js';

/** Writes a membership of `user` directly, as an approved follower unless `fields` says otherwise. */
export function writeMembership({ firestore }, { tournamentId, user, ...fields }) {
  return getMembershipsRef(firestore, { tournamentId })
    .doc(user.id)
    .set(buildMembership({ tournamentId, user, role: 'follower', state: 'approved', now: Date.now(), ...fields }));
}

/** Writes a follower's membership for each of `names` in one batch. Their users do not exist. */
export function writeNamedMembers({ firestore }, { tournamentId, names, state = 'approved', isGuest = false }) {
  const batch = firestore.batch();
  for (const firstName of names) {
    const user = buildUser({ id: randomUUID(), playerId: randomUUID(), firstName, isGuest });
    const membership = buildMembership({ tournamentId, user, role: 'follower', state, now: Date.now() });
    batch.set(getMembershipsRef(firestore, { tournamentId }).doc(user.id), membership);
  }
  return batch.commit();
}

/** Starts `match`, and records a goal for its home team by each of `playerIds`. */
export function recordHomeGoals(organizer, match, playerIds) {
  const goalEdits = playerIds.map((playerId) => buildEventEdit({ teamId: match.homeTeamId, playerId }));
  return editMatch(organizer, match, { type: 'start', startedAt: Date.now() }, ...goalEdits);
}
