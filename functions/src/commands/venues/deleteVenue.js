import { createObjectSchema, idSchema, requireDeletableVenue } from '@cupside/domain';
import { getMatchesRef, getVenuesRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

/** The document stays, so that played matches keep the venue's name. */
export const deleteVenue = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, venueId: idSchema }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand({ firestore, transaction, reader, tournament, params }) {
    const { venueId } = params;
    const venueRef = getVenuesRef(firestore, params).doc(venueId);
    await reader.requireDocument(venueRef, 'venue-not-found');
    const matches = await reader.listDocuments(getMatchesRef(firestore, params).where('venueId', '==', venueId));
    requireDeletableVenue({ tournament, venueId, matches });
    transaction.update(venueRef, { isDeleted: true });
  },
};
