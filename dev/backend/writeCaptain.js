import { getTeamsRef } from '../../functions/src/firestore/refs.js';
import { addRosterUser } from './addRosterUser.js';

/** Writes `user` onto a team as its captain, directly through the Admin SDK's `firestore`. */
export async function writeCaptain(firestore, { tournamentId, teamId, user, shirtNumber = null }) {
  await addRosterUser({ firestore }, { tournamentId, teamId, user, shirtNumber });
  await getTeamsRef(firestore, { tournamentId }).doc(teamId).update({ captainId: user.id });
}
