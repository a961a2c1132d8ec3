import { DomainError } from '@cupside/domain';
import { createCachePersister } from '../../offline/createCachePersister.js';
import { createQueue } from '../../offline/createQueue.js';
import { getUserKeyPrefix } from '../../offline/storedValues.js';
import { startLiveListeners } from '../core/startLiveListeners.js';
import { CONFIRMATION_TIMEOUT_MS, isEntryConfirmed } from '../queue/isEntryConfirmed.js';
import { createQueryClient } from './createQueryClient.js';

/** Restores one user's cache and edit queue from storage, and starts keeping both in step with the server. */
export async function openUserData({ api, storage, userId, onError, getRetryDelayMs }) {
  const keyPrefix = getUserKeyPrefix(userId);
  const queryClient = createQueryClient();
  const persister = createCachePersister({
    queryClient,
    storage,
    keyPrefix: `${keyPrefix}cache/`,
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

  function removeConfirmedEntries() {
    const { entries } = queue.getState();
    const isConfirmed = (entry) => isEntryConfirmed(entry, persister, Date.now());
    if (entries.some(isConfirmed)) queue.removeEntries(isConfirmed).catch(onError);
    clearTimeout(confirmationTimeoutId);
    if (entries.some(({ status }) => status === 'sent'))
      confirmationTimeoutId = setTimeout(removeConfirmedEntries, CONFIRMATION_TIMEOUT_MS);
  }

  /** An edit counts as saved only when storage also holds the data that it applies to. */
  async function saveEntry(buildEntry) {
    try {
      await persister.flushWrites();
      await queue.appendEntry(buildEntry);
    } catch (error) {
      if (error instanceof DomainError) throw error;
      onError(error);
      throw new DomainError('storage-failed', `the edit was not stored: ${error.message}`);
    }
  }

  await persister.restoreQueries().catch(onError);
  await queue.restoreEntries();
  const stopCallbacks = [
    persister.startPersisting(),
    startLiveListeners({ queryClient, api }),
    queue.subscribe(removeConfirmedEntries),
  ];
  removeConfirmedEntries();
  queue.start();

  async function close() {
    stopCallbacks.forEach((stop) => stop());
    await Promise.all([queue.stop(), persister.flushWrites().catch(onError)]);
    clearTimeout(confirmationTimeoutId);
  }

  return { userId, queryClient, queue, saveEntry, close };
}
