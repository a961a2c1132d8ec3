import { applyMatchEdit, createMatchRecord } from '@cupside/domain';
import { enqueueJob } from '../jobs/enqueueJob.js';
import { listLiveMatches, writeMatchRecord } from './matchRecords.js';
import { getMatchRecordsRef, getMembershipsRef } from './refs.js';

// Each function reads, and returns the function that writes, to be called after the transaction's last read.

/** A closed tournament takes no access requests, so its pending ones end as if they were withdrawn. */
export async function prepareRequestDeletion({ firestore, transaction, reader }, scope) {
  const membershipsRef = getMembershipsRef(firestore, scope);
  const requests = await reader.listDocuments(membershipsRef.where('state', '==', 'pending'));
  return function deleteRequests() {
    for (const { userId } of requests) transaction.delete(membershipsRef.doc(userId));
  };
}

/** A closed tournament refuses match edits, so a closure that cannot be refused abandons the live matches. */
export async function prepareMatchAbandonment(context, { tournamentId }) {
  const { firestore, reader } = context;
  const liveMatches = await listLiveMatches(context, { tournamentId });
  const records = await reader.findDocuments(
    liveMatches.map((match) => getMatchRecordsRef(firestore, match).doc(match.id)),
  );
  return function abandonMatches() {
    for (const record of records) {
      const { match, events } = applyMatchEdit({ ...record, edit: { type: 'postpone' } });
      writeMatchRecord(context, createMatchRecord({ ...record, match, events }));
    }
    if (records.length > 0) enqueueJob(context, 'recomputeStats', { tournamentId });
  };
}
