import { clearDeletedVenue, hasStarted, listNextMatchIds } from '@cupside/domain';
import { getMatchesRef, getMatchRecordsRef, getVenuesRef } from './refs.js';

/** The only writer of a match: the fixture list's copy and the record always change together. */
export function writeMatchRecord({ firestore, transaction }, record) {
  transaction.set(getMatchesRef(firestore, record.match).doc(record.id), record.match);
  transaction.set(getMatchRecordsRef(firestore, record.match).doc(record.id), record);
}

/** Writes `records` that an edit may have made playable again. It reads first, so call it before any other write. */
export async function writeEditedRecords(context, records) {
  const venueRefs = records
    .filter(({ match }) => match.venueId && !hasStarted(match))
    .map(({ match }) => getVenuesRef(context.firestore, match).doc(match.venueId));
  const venues = (await context.reader.findDocuments(venueRefs)).filter(Boolean);
  for (const record of records)
    writeMatchRecord(context, { ...record, match: clearDeletedVenue(record.match, venues) });
}

export function deleteMatchRecord({ firestore, transaction }, match) {
  transaction.delete(getMatchesRef(firestore, match).doc(match.id));
  transaction.delete(getMatchRecordsRef(firestore, match).doc(match.id));
}

/** The records of every bracket match that `match` leads to. */
export async function listLaterRecords(context, match) {
  const refs = listNextMatchIds(match).map((matchId) => getMatchRecordsRef(context.firestore, match).doc(matchId));
  const nextRecords = await context.reader.findDocuments(refs);
  const laterRecords = await Promise.all(nextRecords.map((record) => listLaterRecords(context, record.match)));
  return [...nextRecords, ...laterRecords.flat()];
}

export function listLiveMatches({ firestore, reader }, scope) {
  return reader.listDocuments(getMatchesRef(firestore, scope).where('status', '==', 'live'));
}

/** The matches of `scope.teamId`. */
export async function listTeamMatches({ firestore, reader }, scope) {
  const matchLists = await Promise.all(
    ['homeTeamId', 'awayTeamId'].map((field) =>
      reader.listDocuments(getMatchesRef(firestore, scope).where(field, '==', scope.teamId)),
    ),
  );
  return matchLists.flat();
}
