import { hasPendingClaim } from '@cupside/domain';
import { commitUnlessChanged } from './commitUnlessChanged.js';
import { getRosterRef, getTeamsRef } from './refs.js';

/**
 * Reads the captaincy and the claims of `userId` in `tournamentId`; a membership has both fields. Returns the
 * function that ends them, to be called after the transaction's last read.
 */
export async function prepareCaptaincyEnd({ firestore, transaction, reader }, { tournamentId, userId }) {
  const teamsRef = getTeamsRef(firestore, { tournamentId });
  const rosterRef = getRosterRef(firestore, { tournamentId });
  const teams = await reader.listDocuments(teamsRef.where('captainId', '==', userId));
  const entries = await reader.listDocuments(rosterRef.where('userId', '==', userId));
  return function endCaptaincy() {
    for (const team of teams) transaction.update(teamsRef.doc(team.id), { captainId: null });
    for (const entry of entries) {
      if (entry.captaincyClaim) transaction.update(rosterRef.doc(entry.id), { captaincyClaim: null });
    }
  };
}

/**
 * Turns the pending claim of `playerId` into the captaincy if `teamId` has no captain. It uses write preconditions
 * instead of a transaction, because concurrent claimants would deadlock upgrading their read locks on the team.
 */
export async function grantVacantCaptaincy(firestore, { tournamentId, teamId, playerId }) {
  const teamRef = getTeamsRef(firestore, { tournamentId }).doc(teamId);
  const entryRef = getRosterRef(firestore, { tournamentId }).doc(playerId);
  const [teamSnapshot, entrySnapshot] = await firestore.getAll(teamRef, entryRef);
  const entry = entrySnapshot.data();
  const isVacant = teamSnapshot.exists && !teamSnapshot.get('captainId');
  if (!isVacant || !hasPendingClaim(entry) || entry.teamId !== teamId) return;

  const batch = firestore
    .batch()
    .update(teamRef, { captainId: entry.userId }, { lastUpdateTime: teamSnapshot.updateTime })
    .update(entryRef, { captaincyClaim: null }, { lastUpdateTime: entrySnapshot.updateTime });
  if (!(await commitUnlessChanged(batch))) await grantVacantCaptaincy(firestore, { tournamentId, teamId, playerId });
}
