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

/** Applies the `optimisticDocuments` of queued entries to the document or list at `path`, marking them `isWaiting`. */
export function applyOptimisticDocuments({ path, isFiltered = false }, data, entries) {
  if (data === undefined) return data;
  const heldEntries = new Set(listHeldEntries(entries));
  const changes = entries
    .filter((entry) => !heldEntries.has(entry))
    .flatMap((entry) => entry.optimisticDocuments ?? []);
  let result = data;
  for (const change of changes) {
    if (change.path === path) result = mergeFields(result, change);
    else if (splitDocumentPath(change.path).collectionPath === path) result = applyToList(result, change, isFiltered);
  }
  return result;
}
