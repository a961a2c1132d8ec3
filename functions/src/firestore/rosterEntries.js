import { isCaptain } from '@cupside/domain';
import { getMembershipsRef, getRosterRef, getTeamsRef } from './refs.js';

/** The roster entry of `params.playerId` and its team. Either is `null` if it does not exist. */
export async function findPlayerWithTeam({ firestore, reader, params }) {
  const entry = await reader.findDocument(getRosterRef(firestore, params).doc(params.playerId));
  const team = entry?.teamId ? await reader.findDocument(getTeamsRef(firestore, params).doc(entry.teamId)) : null;
  return { entry, team };
}

/**
 * Takes `entries` off their team. The documents stay, so that events keep their names, and a member whose role was
 * `player` becomes a `follower`. It reads before it writes, so call it before the transaction's other writes.
 */
export async function releasePlayers({ firestore, transaction, reader, params }, entries) {
  const membershipsRef = getMembershipsRef(firestore, params);
  const memberships = await reader.findDocuments(
    entries.filter((entry) => entry.userId).map((entry) => membershipsRef.doc(entry.userId)),
  );

  for (const entry of entries)
    transaction.update(getRosterRef(firestore, params).doc(entry.id), { teamId: null, captaincyClaim: null });
  for (const membership of memberships) {
    if (membership?.role === 'player') transaction.update(membershipsRef.doc(membership.id), { role: 'follower' });
  }
}

/** Clears `team.captainId` if `entry`, which is leaving `team`, is its captain. */
export function clearCaptaincy({ firestore, transaction, params }, entry, team) {
  if (isCaptain(entry, team)) transaction.update(getTeamsRef(firestore, params).doc(team.id), { captainId: null });
}
