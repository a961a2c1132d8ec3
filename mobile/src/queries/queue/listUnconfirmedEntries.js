import { hasTeam } from '@cupside/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getSourceKey, getTournamentPath } from '../core/paths.js';
import { getMatchKey } from './entryKeys.js';
import { changesMatchRecords, isListedInRecords } from './matchOverlay.js';
import { splitDocumentPath } from './optimisticDocuments.js';

/** How long a sent edit of a plain document stays on screen while the cache disagrees, as after another phone's edit. */
export const CONFIRMATION_TIMEOUT_MS = 10_000;

function isChangedByEntry(match, entry) {
  const { matchId, teamId } = entry.params;
  if (matchId) return match.id === matchId;
  return teamId ? hasTeam(match, teamId) : entry.resourceKeys.includes(getMatchKey(entry.tournamentId, match.id));
}

function isMatchEntryConfirmed(entry, readPersisted) {
  const records = readPersisted(getTournamentPath(entry.tournamentId, 'events'));
  if (records && isListedInRecords(records, entry)) return true;
  // A sent edit whose matches have left the cache has nothing more to wait for.
  return entry.status === 'sent' && !records?.some(({ match }) => isChangedByEntry(match, entry));
}

function isChangePersisted({ path, fields }, readPersisted) {
  const { collectionPath, id } = splitDocumentPath(path);
  const documents = readPersisted(collectionPath);
  const document = documents ? (documents.find((candidate) => candidate.id === id) ?? null) : readPersisted(path);
  if (document === undefined) return true;
  if (!fields || !document) return !fields && !document;
  return replaceEqualDeep(document, { ...document, ...fields }) === document;
}

/** An entry leaves the queue when the stored cache shows its effect, so that a restart never shows the state before it. */
export function listUnconfirmedEntries(entries, persister, now) {
  const readPersisted = (path) => persister.getPersistedData(getSourceKey({ path }));
  // The cache may skip the values of an edit that a later, confirmed edit has overwritten.
  const overwrittenPaths = new Set();

  function isDocumentEntryConfirmed({ status, sentAt, optimisticDocuments = [] }) {
    if (status !== 'sent') return false;
    const isShown = (change) => overwrittenPaths.has(change.path) || isChangePersisted(change, readPersisted);
    const isConfirmed = optimisticDocuments.every(isShown) || now >= sentAt + CONFIRMATION_TIMEOUT_MS;
    if (isConfirmed) optimisticDocuments.forEach(({ path }) => overwrittenPaths.add(path));
    return isConfirmed;
  }

  const isConfirmed = (entry) =>
    changesMatchRecords(entry) ? isMatchEntryConfirmed(entry, readPersisted) : isDocumentEntryConfirmed(entry);
  return [...entries]
    .reverse()
    .filter((entry) => !isConfirmed(entry))
    .reverse();
}
