import { getMatchRecordsRef } from './refs.js';

const MAX_CACHED_TOURNAMENT_COUNT = 20;
// Each value maps a match id to `{ updateTime, record }`. The least recently used tournament comes first.
const entriesByTournamentId = new Map();

function cacheEntries(tournamentId, entriesById) {
  entriesByTournamentId.delete(tournamentId);
  entriesByTournamentId.set(tournamentId, entriesById);
  if (entriesByTournamentId.size > MAX_CACHED_TOURNAMENT_COUNT) {
    const [oldestTournamentId] = entriesByTournamentId.keys();
    entriesByTournamentId.delete(oldestTournamentId);
  }
}

const createEntry = (snapshot) => [snapshot.id, { updateTime: snapshot.updateTime, record: snapshot.data() }];

async function readAllEntries(transaction, recordsRef) {
  const { docs, readTime } = await transaction.get(recordsRef);
  return { entriesById: new Map(docs.map(createEntry)), readTime };
}

async function readChangedEntries(transaction, recordsRef, cachedEntriesById) {
  const { docs, readTime } = await transaction.get(recordsRef.select());
  const isChanged = ({ id, updateTime }) => !cachedEntriesById.get(id)?.updateTime.isEqual(updateTime);
  const changedRefs = docs.filter(isChanged).map(({ ref }) => ref);
  const changedSnapshots = changedRefs.length > 0 ? await transaction.getAll(...changedRefs) : [];
  const keptEntries = docs.map(({ id }) => [id, cachedEntriesById.get(id)]);
  return { entriesById: new Map([...keptEntries, ...changedSnapshots.map(createEntry)]), readTime };
}

/**
 * Every match record of a tournament as of `transaction`, with the read time. Decoding the events is most of the cost,
 * so a warm instance lists the update times and fetches only the records that changed. Do not mutate the records.
 */
export async function readMatchRecords({ firestore, transaction }, { tournamentId }) {
  const recordsRef = getMatchRecordsRef(firestore, { tournamentId });
  const cachedEntriesById = entriesByTournamentId.get(tournamentId);
  const { entriesById, readTime } = cachedEntriesById
    ? await readChangedEntries(transaction, recordsRef, cachedEntriesById)
    : await readAllEntries(transaction, recordsRef);
  cacheEntries(tournamentId, entriesById);
  return { records: [...entriesById.values()].map(({ record }) => record), readTime };
}
