import { createRosterEntry, getDisplayName } from '@cupside/domain';
import { buildMembership } from '../../functions/src/firestore/memberships.js';
import { getMembershipsRef, getRosterRef, getTeamsRef } from '../../functions/src/firestore/refs.js';

/** Writes `user` onto a team as its captain, directly through the Admin SDK's `firestore`. */
export async function writeCaptain(firestore, { tournamentId, teamId, user, shirtNumber }) {
  const scope = { tournamentId };
  const { id: userId, playerId } = user;
  const entry = createRosterEntry({ tournamentId, teamId, playerId, userId, name: getDisplayName(user), shirtNumber });
  const membership = buildMembership({ tournamentId, user, role: 'player', state: 'approved', now: Date.now() });
  await firestore
    .batch()
    .set(getMembershipsRef(firestore, scope).doc(userId), membership)
    .set(getRosterRef(firestore, scope).doc(playerId), entry)
    .update(getTeamsRef(firestore, scope).doc(teamId), { captainId: userId })
    .commit();
}
