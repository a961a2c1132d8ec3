import { DomainError } from '@cupside/domain';
import { createQueue } from '../../offline/createQueue.js';
import { getUserKeyPrefix } from '../../offline/storedValues.js';
import { createId } from '../core/createId.js';
import { createUploadSender } from './createUploadSender.js';
import { eraseVideoMetadata } from './eraseVideoMetadata.js';

export const getUploadsDirectory = (userId) => `uploads/${userId}`;

// An entry without files is the placeholder of a corrupt one, which can be neither shown nor sent.
const isFinished = ({ status, isDiscarded, files }) =>
  status === 'sent' || !files || (isDiscarded && status === 'refused');

/**
 * Restores and starts one user's uploads. They have a queue of their own, so that a slow video never delays a match edit.
 * `getUploads()` returns `[{ ...entry, phase, progress }]`; `phase` is `queued`, `uploading`, `failed` or `refused`.
 */
export async function openUploadQueue({ api, storage, fileStore, mediaStore, userId, onError, getRetryDelayMs }) {
  const listeners = new Set();
  const failedUploadIds = new Set();
  const keyPrefix = `${getUserKeyPrefix(userId)}uploads/`;
  const queue = createQueue({ storage, keyPrefix, sendEntry, onError, getRetryDelayMs });
  const sendUpload = createUploadSender({
    api,
    fileStore,
    mediaStore,
    userId,
    findEntry,
    updateEntry,
    onProgress: setProgress,
  });
  const getDirectory = (uploadId) => `${getUploadsDirectory(userId)}/${uploadId}`;
  let progress = 0;
  let uploads = [];

  function findEntry(uploadId) {
    return queue.getState().entries.find((entry) => entry.uploadId === uploadId);
  }

  function updateEntry(uploadId, changes) {
    return queue.updateEntries((entries) =>
      entries.map((entry) => (entry.uploadId === uploadId ? { ...entry, ...changes } : entry)),
    );
  }

  async function sendEntry(entry) {
    try {
      await sendUpload(entry);
    } catch (error) {
      failedUploadIds.add(entry.uploadId);
      throw error;
    }
  }

  function getPhase({ commandId, uploadId, status }) {
    if (status === 'refused') return 'refused';
    if (commandId === queue.getState().sendingCommandId) return 'uploading';
    return failedUploadIds.has(uploadId) ? 'failed' : 'queued';
  }

  function publishUploads() {
    uploads = queue
      .getState()
      .entries.filter((entry) => !entry.isDiscarded && !isFinished(entry))
      .map((entry) => ({ ...entry, phase: getPhase(entry), progress }));
    listeners.forEach((listener) => listener());
  }

  function setProgress(fraction) {
    progress = fraction;
    publishUploads();
  }

  /** The files go first, so that an interruption leaves an entry that triggers this again. */
  async function removeFinishedEntries() {
    const finishedEntries = queue.getState().entries.filter(isFinished);
    if (finishedEntries.length === 0) return;
    for (const { uploadId } of finishedEntries) await fileStore.removeDirectory(getDirectory(uploadId));
    if (!queue.getIsRunning()) return;
    await queue.updateEntries((entries) => entries.filter((entry) => !finishedEntries.includes(entry)));
  }

  function handleQueueChange() {
    publishUploads();
    removeFinishedEntries().catch(onError);
  }

  async function saveFiles(uploadId, files) {
    const savedFiles = {};
    for (const [role, { uri, name, contentType }] of Object.entries(files)) {
      savedFiles[role] = { name, contentType, path: `${getDirectory(uploadId)}/${role}` };
      await fileStore.saveFile(uri, savedFiles[role].path);
    }
    // The copy is edited, because a picker can return the user's original file.
    if (savedFiles.video) await fileStore.editFile(savedFiles.video.path, eraseVideoMetadata);
    return savedFiles;
  }

  await queue.restoreEntries();
  queue.subscribe(handleQueueChange);
  queue.start();
  handleQueueChange();

  return {
    getUploads: () => uploads,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Takes the result of `prepareMedia` with `kind` and `tournamentId`. Resolves once it would survive a restart. */
    async enqueueUpload({ files, ...fields }) {
      const uploadId = createId();
      try {
        const savedFiles = await saveFiles(uploadId, files);
        await queue.appendEntry(() => ({ ...fields, uploadId, commandId: createId(), files: savedFiles, urls: {} }));
      } catch (error) {
        await fileStore.removeDirectory(getDirectory(uploadId)).catch(onError);
        if (error.code === 'media-unreadable') throw error;
        onError(error);
        throw new DomainError('storage-failed', `the upload was not stored: ${error.message}`);
      }
    },

    async retryUpload(uploadId) {
      const entry = findEntry(uploadId);
      if (entry?.status === 'refused') {
        // The server would repeat its refusal of the old `commandId`, and of a URL that it did not accept.
        const urls = entry.error.code === 'media-not-accepted' ? {} : entry.urls;
        await updateEntry(uploadId, { status: 'waiting', commandId: createId(), error: null, urls });
      }
      queue.retryNow();
    },

    /** The entry stays, hidden, until the server has removed any file that was already uploaded. */
    discardUpload: (uploadId) => updateEntry(uploadId, { status: 'waiting', isDiscarded: true }),
    retryNow: queue.retryNow,
    stop: queue.stop,
  };
}
