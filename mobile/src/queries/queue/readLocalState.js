import { getSourceKey, getTournamentPath } from '../core/paths.js';
import { overlayMatchRecords } from './matchOverlay.js';
import { applyOptimisticDocuments } from './optimisticDocuments.js';

/** The cached document or list at `path`, with `entries` applied. */
export function readLocalData({ queryClient, entries }, path) {
  return applyOptimisticDocuments({ path }, queryClient.getQueryData(getSourceKey({ path })), entries);
}

/** The tournament as the organizer sees it: the cache, with `entries` applied. */
export function readLocalState({ queryClient, tournamentId, entries }) {
  const readData = (...segments) =>
    readLocalData({ queryClient, entries }, getTournamentPath(tournamentId, ...segments));
  const rosterEntries = readData('roster') ?? [];
  const { records, heldEntries } = overlayMatchRecords({
    tournamentId,
    records: readData('events') ?? [],
    rosterEntries,
    entries,
  });
  return {
    tournament: readData(),
    teams: readData('teams') ?? [],
    recordsById: new Map(records.map((record) => [record.id, record])),
    rosterEntries,
    heldEntries,
  };
}
