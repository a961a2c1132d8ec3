import { createObjectSchema, idSchema, requireSavableVenue, venueFields } from '@cupside/domain';
import { getVenuesRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

/** Adds the venue, or replaces the name and point of an existing one. */
export const saveVenue = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, venueId: idSchema, ...venueFields }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand({ firestore, transaction, reader, tournament, params }) {
    const { venueId, ...fields } = params;
    const venuesRef = getVenuesRef(firestore, params);
    requireSavableVenue({ tournament, venueId, venues: await reader.listDocuments(venuesRef) });
    transaction.set(venuesRef.doc(venueId), { ...fields, id: venueId, isDeleted: false });
  },
};
