import { listNextMatchIds } from '@cupside/domain';
import { getMatchesRef, getMatchRecordsRef } from './refs.js';

/** The only writer of a match: the fixture list's copy and the record always change together. */
export function writeMatchRecord({ firestore, transaction }, record) {
  transaction.set(getMatchesRef(firestore, record.match).doc(record.id), record.match);
  transaction.set(getMatchRecordsRef(firestore, record.match).doc(record.id), record);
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
