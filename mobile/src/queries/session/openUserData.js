import { DomainError } from '@cupside/domain';
import { createCachePersister } from '../../offline/createCachePersister.js';
import { createQueue } from '../../offline/createQueue.js';
import { getUserKeyPrefix } from '../../offline/storedValues.js';
import { startLiveListeners } from '../core/startLiveListeners.js';
import { CONFIRMATION_TIMEOUT_MS, listUnconfirmedEntries } from '../queue/listUnconfirmedEntries.js';
import { createQueryClient } from './createQueryClient.js';

/** Restores one user's cache and edit queue from storage, and starts keeping both in step with the server. */
export async function openUserData({ api, storage, userId, onError, getRetryDelayMs }) {
  const keyPrefix = getUserKeyPrefix(userId);
  const queryClient = createQueryClient();
  const persister = createCachePersister({
    queryClient,
    storage,
    keyPrefix: `${keyPrefix}cache/`,
    isEvictable,
    onPersist: removeConfirmedEntries,
    onError,
  });
  const queue = createQueue({
    storage,
    keyPrefix: `${keyPrefix}queue/`,
    sendEntry,
    runWrite: persister.writeWithEviction,
    onError,
    getRetryDelayMs,
  });
  let confirmationTimeoutId = null;

  function sendEntry({ commandId, commandName, params, write }) {
    return write ? api.writeDocument(write) : api.runCommand({ commandId, commandName, params, senderId: userId });
  }

  /** Queued edits can be neither shown nor continued without the cache of their tournament. */
  function isEvictable([, tournamentId]) {
    return !queue.getState().entries.some((entry) => entry.tournamentId === tournamentId);
  }

  function removeConfirmedEntries() {
    if (!queue.getIsRunning()) return;
    const { entries } = queue.getState();
    const listUnconfirmed = (currentEntries) => listUnconfirmedEntries(currentEntries, persister, Date.now());
    if (listUnconfirmed(entries).length < entries.length) queue.updateEntries(listUnconfirmed).catch(onError);
    clearTimeout(confirmationTimeoutId);
    if (entries.some(({ status }) => status === 'sent'))
      confirmationTimeoutId = setTimeout(removeConfirmedEntries, CONFIRMATION_TIMEOUT_MS);
  }

  /** A change of the queue counts as saved only when storage also holds the data that it applies to. */
  async function saveAfterCache(changeQueue) {
    try {
      await persister.flushWrites();
      await changeQueue();
    } catch (error) {
      if (error instanceof DomainError) throw error;
      onError(error);
      throw new DomainError('storage-failed', `the edit was not stored: ${error.message}`);
    }
  }

  const saveEntry = (buildEntry) => saveAfterCache(() => queue.appendEntry(buildEntry));
  const saveEntries = (getNextEntries) => saveAfterCache(() => queue.updateEntries(getNextEntries));

  await persister.restoreQueries().catch(onError);
  await queue.restoreEntries();
  const stopCallbacks = [
    persister.startPersisting(),
    startLiveListeners({ queryClient, api }),
    queue.subscribe(removeConfirmedEntries),
  ];
  queue.start();
  removeConfirmedEntries();

  async function closeUserData() {
    stopCallbacks.forEach((stop) => stop());
    await Promise.all([queue.stop(), persister.flushWrites().catch(onError)]);
    clearTimeout(confirmationTimeoutId);
  }

  return { userId, queryClient, queue, saveEntry, saveEntries, close: closeUserData };
}
