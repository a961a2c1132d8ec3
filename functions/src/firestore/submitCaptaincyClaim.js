import { isTournamentOpen } from '@cupside/domain';
import { notifyCaptaincyClaims } from '../notifications/notifyCaptaincyClaims.js';
import { grantVacantCaptaincy } from './captaincy.js';
import { getTournamentRef } from './refs.js';

/**
 * Grants the pending claim of `playerId` if `teamId` has no captain, and tells organizers of the claims that remain.
 * In a closed tournament the claim only waits, because captains and decisions are frozen there.
 */
export async function submitCaptaincyClaim(context, { tournamentId, teamId, playerId }) {
  const { firestore, reader } = context;
  if (!isTournamentOpen(await reader.findDocument(getTournamentRef(firestore, { tournamentId })))) return;
  await grantVacantCaptaincy(firestore, { tournamentId, teamId, playerId });
  await notifyCaptaincyClaims(context, { tournamentId, teamId });
}
