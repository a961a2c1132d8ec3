import { listHeldEntries } from '../../offline/listHeldEntries.js';

export function splitDocumentPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

function mergeFields(document, { path, fields }) {
  return fields && { id: splitDocumentPath(path).id, ...document, ...fields, isWaiting: true };
}

function applyToList(documents, change, isFiltered) {
  const { id } = splitDocumentPath(change.path);
  const isNew = !documents.some((document) => document.id === id);
  // Whether a new document passes the list's filters is the server's decision.
  if (isNew && (isFiltered || !change.fields)) return documents;
  if (isNew) return [...documents, mergeFields(null, change)];
  return documents.map((document) => (document.id === id ? mergeFields(document, change) : document)).filter(Boolean);
}

/** The `optimisticDocuments` of `entries` that change the document or list at `path`, without those of held entries. */
export function listOptimisticChanges(path, entries) {
  const isAtPath = (change) => change.path === path || splitDocumentPath(change.path).collectionPath === path;
  const changingEntries = entries.filter((entry) => entry.optimisticDocuments?.some(isAtPath));
  if (changingEntries.length === 0) return [];
  const heldEntries = new Set(listHeldEntries(entries));
  return changingEntries
    .filter((entry) => !heldEntries.has(entry))
    .flatMap((entry) => entry.optimisticDocuments.filter(isAtPath));
}

/** Applies `changes` from `listOptimisticChanges` to `data`, marking each changed document `isWaiting`. */
export function applyOptimisticChanges({ path, isFiltered = false }, data, changes) {
  if (data === undefined) return data;
  let result = data;
  for (const change of changes) {
    result = change.path === path ? mergeFields(result, change) : applyToList(result, change, isFiltered);
  }
  return result;
}

export function applyOptimisticDocuments(source, data, entries) {
  return applyOptimisticChanges(source, data, listOptimisticChanges(source.path, entries));
}
