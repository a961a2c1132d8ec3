import { createObjectSchema, idSchema, requireDeletableVenue } from '@cupside/domain';
import { writeMatchRecord } from '../../firestore/matchRecords.js';
import { getMatchesRef, getMatchRecordsRef, getVenuesRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

const STATUSES_WITHOUT_RESULT = ['scheduled', 'live', 'postponed'];

/** The document stays, so that played matches keep the venue's name. Postponed matches lose the venue. */
export const deleteVenue = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, venueId: idSchema }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  async executeCommand(context) {
    const { firestore, transaction, reader, tournament, params } = context;
    const { venueId } = params;
    const venueRef = getVenuesRef(firestore, params).doc(venueId);
    await reader.requireDocument(venueRef, 'venue-not-found');
    const matches = await reader.listDocuments(
      getMatchesRef(firestore, params).where('venueId', '==', venueId).where('status', 'in', STATUSES_WITHOUT_RESULT),
    );
    requireDeletableVenue({ tournament, venueId, matches });
    const postponedRecords = await reader.findDocuments(
      matches
        .filter(({ status }) => status === 'postponed')
        .map(({ id }) => getMatchRecordsRef(firestore, params).doc(id)),
    );

    transaction.update(venueRef, { isDeleted: true });
    for (const record of postponedRecords)
      writeMatchRecord(context, { ...record, match: { ...record.match, venueId: null } });
  },
};
