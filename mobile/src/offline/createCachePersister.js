import { hashKey } from '@tanstack/react-query';
import { createTaskSequence } from './createTaskSequence.js';
import { readStoredValues, removeStoredValues, serializeValue } from './storedValues.js';

/**
 * Keeps the data of every query with `meta.isPersisted` in storage, without expiry. With `meta.isPersistedPerDocument`,
 * a list takes one entry per document: Android limits an entry's size, and a goal then rewrites one match only.
 */
export function createCachePersister({ queryClient, storage, keyPrefix, isEvictable, onPersist, onError }) {
  const persistedDataByHash = new Map();
  const dirtyQueriesByHash = new Map();
  const runInSequence = createTaskSequence();
  const getQueryStorageKey = (queryHash) => `${keyPrefix}${queryHash}`;
  const getDocumentStorageKey = (queryHash, documentId) => `${keyPrefix}${queryHash}/${documentId}`;

  async function writeDocuments({ queryKey, queryHash }, { data, dataUpdatedAt }) {
    const previousDocuments = new Set(persistedDataByHash.get(queryHash));
    const documentIds = new Set(data.map(({ id }) => id));
    await storage.multiSet([
      ...data
        .filter((document) => !previousDocuments.has(document))
        .map((document) => [getDocumentStorageKey(queryHash, document.id), serializeValue(document)]),
      [getQueryStorageKey(queryHash), serializeValue({ queryKey, dataUpdatedAt, documentIds: [...documentIds] })],
    ]);
    const obsoleteKeys = [...previousDocuments]
      .filter(({ id }) => !documentIds.has(id))
      .map(({ id }) => getDocumentStorageKey(queryHash, id));
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
  }

  async function writeQuery(query) {
    const { queryKey, queryHash, state } = query;
    if (queryClient.getQueryCache().get(queryHash) !== query) {
      persistedDataByHash.delete(queryHash);
      await removeStoredValues(storage, getQueryStorageKey(queryHash));
      return;
    }
    if (query.meta.isPersistedPerDocument) await writeDocuments(query, state);
    else
      await storage.setItem(
        getQueryStorageKey(queryHash),
        serializeValue({ queryKey, dataUpdatedAt: state.dataUpdatedAt, data: state.data }),
      );
    persistedDataByHash.set(queryHash, state.data);
  }

  /** Frees storage by dropping the least recently updated half of the queries that nothing is showing. */
  async function evictInactiveQueries() {
    const inactiveQueries = queryClient
      .getQueryCache()
      .findAll({ type: 'inactive' })
      .filter(({ queryHash, queryKey }) => persistedDataByHash.has(queryHash) && isEvictable(queryKey));
    inactiveQueries.sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
    const evictedQueries = inactiveQueries.slice(0, Math.ceil(inactiveQueries.length / 2));
    for (const query of evictedQueries) {
      queryClient.getQueryCache().remove(query);
      await writeQuery(query);
    }
    return evictedQueries.length > 0;
  }

  /** Runs a storage write, evicting cache for as long as it fails and something is left to evict. */
  async function writeWithEviction(write) {
    try {
      await write();
    } catch (error) {
      if (!(await evictInactiveQueries())) throw error;
      await writeWithEviction(write);
    }
  }

  /** Resolves once storage holds every change so far. */
  function flushWrites() {
    return runInSequence(async () => {
      for (const [queryHash, query] of [...dirtyQueriesByHash]) {
        const { state } = query;
        await writeWithEviction(() => writeQuery(query));
        if (dirtyQueriesByHash.get(queryHash) === query && query.state === state) dirtyQueriesByHash.delete(queryHash);
      }
      onPersist();
    });
  }

  async function restoreQueries() {
    const storedValues = await readStoredValues(storage, keyPrefix);
    const valuesByKey = new Map(storedValues.map(({ key, value }) => [key, value]));
    for (const { value } of storedValues.filter((stored) => stored.value?.queryKey)) {
      const queryHash = hashKey(value.queryKey);
      const documents = value.documentIds?.map((documentId) =>
        valuesByKey.get(getDocumentStorageKey(queryHash, documentId)),
      );
      // A list with a corrupt document is fetched again instead of being shown incomplete.
      if (documents?.some((document) => !document)) continue;
      persistedDataByHash.set(
        queryHash,
        queryClient.setQueryData(value.queryKey, documents ?? value.data, { updatedAt: value.dataUpdatedAt }),
      );
    }
  }

  /** Returns the function that stops persisting. */
  function startPersisting() {
    return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
      const isUpdated = type === 'updated' && action.type === 'success' && query.meta?.isPersisted;
      if (!isUpdated && type !== 'removed') return;
      dirtyQueriesByHash.set(query.queryHash, query);
      flushWrites().catch(onError);
    });
  }

  return {
    restoreQueries,
    startPersisting,
    flushWrites,
    writeWithEviction,
    getPersistedData: (queryKey) => persistedDataByHash.get(hashKey(queryKey)),
  };
}
