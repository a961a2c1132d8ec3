import { listClaimants } from '@cupside/domain';
import { getRosterRef, getTeamsRef, getTournamentRef } from '../firestore/refs.js';
import { buildInboxEntry, createInboxEntries, listOrganizerIds } from './inbox.js';

/** Tells organizers of the pending claims for `teamId`. The id comes from the oldest claim, so later ones add no entry. */
export async function notifyCaptaincyClaims({ firestore, reader, now }, { tournamentId, teamId }) {
  const scope = { tournamentId };
  const entries = await reader.listDocuments(getRosterRef(firestore, scope).where('teamId', '==', teamId));
  const [oldestClaimant] = listClaimants(entries, teamId);
  if (!oldestClaimant) return;
  const [tournament, team] = await reader.findDocuments([
    getTournamentRef(firestore, scope),
    getTeamsRef(firestore, scope).doc(teamId),
  ]);
  const entry = buildInboxEntry(
    { tournament, now },
    {
      id: `captaincyClaimed-${tournamentId}-${teamId}-${oldestClaimant.captaincyClaim.claimedAt}`,
      type: 'captaincyClaimed',
      teamId,
      teamName: team.name,
    },
  );
  const organizerIds = await listOrganizerIds({ firestore, reader, tournament });
  const [writeError] = await createInboxEntries(
    firestore,
    organizerIds.map((id) => ({ user: { id }, entry })),
  );
  if (writeError) throw writeError;
}
