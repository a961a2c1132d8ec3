import { createRosterEntry, getDisplayName } from '@cupside/domain';
import { buildMembership } from '../../functions/src/firestore/memberships.js';
import { getMembershipsRef, getRosterRef } from '../../functions/src/firestore/refs.js';

/** Writes the membership and the roster entry of a `user` who plays for `teamId`. */
export async function addRosterUser({ firestore }, { tournamentId, teamId, user, shirtNumber = 9 }) {
  const scope = { tournamentId };
  await getMembershipsRef(firestore, scope)
    .doc(user.id)
    .set(buildMembership({ ...scope, user, role: 'player', state: 'approved', now: Date.now() }));
  await getRosterRef(firestore, scope)
    .doc(user.playerId)
    .set(
      createRosterEntry({
        ...scope,
        teamId,
        shirtNumber,
        playerId: user.playerId,
        userId: user.id,
        name: getDisplayName(user),
      }),
    );
}
