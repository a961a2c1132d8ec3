import { DomainError } from '@cupside/domain';
import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError.js';
import { createId } from '../core/createId.js';

function buildCommand({ kind, tournamentId, mediaType, durationMs, urls }) {
  if (kind === 'profilePhoto') return { commandName: 'submitProfilePhoto', params: { url: urls.image } };
  const media = { mediaType, durationMs, mediaUrl: urls.video ?? urls.image, previewUrl: urls.image };
  return { commandName: 'createStory', params: { tournamentId, ...media } };
}

/**
 * Returns the `sendEntry` of the upload queue. Each file's URL is stored in the entry as soon as it is known, so a retry
 * or a restart never uploads that file again.
 */
export function createUploadSender({ api, fileStore, mediaStore, userId, findEntry, updateEntry, onProgress }) {
  async function uploadFile({ path, name, contentType }, onFileProgress) {
    if (!mediaStore) throw new DomainError('uploads-unavailable', 'no MediaStore is configured');
    const uri = await fileStore.findUri(path);
    if (!uri) throw new DomainError('media-unreadable', `path=${path} does not exist`);
    try {
      return await mediaStore.upload({ uri, name, contentType }, { onProgress: onFileProgress });
    } catch (error) {
      // The queue retries this code, and a failed upload stays queued whatever the vendor's reason.
      throw new ApiError(NETWORK_ERROR_CODE, `MediaStore.upload failed: ${error.message}`);
    }
  }

  async function uploadMissingFiles({ uploadId, files, mediaType }) {
    for (const [role, file] of Object.entries(files)) {
      const { urls, isDiscarded } = findEntry(uploadId);
      if (urls[role] || isDiscarded) continue;
      // A preview frame is negligible beside its video.
      const isMainFile = role === 'video' || mediaType === 'photo';
      const url = await uploadFile(file, (fraction) => isMainFile && onProgress(fraction));
      await updateEntry(uploadId, { urls: { ...urls, [role]: url } });
    }
  }

  return async function sendUpload(queuedEntry) {
    onProgress(0);
    await uploadMissingFiles(queuedEntry);
    const entry = findEntry(queuedEntry.uploadId);
    const urls = Object.values(entry.urls);
    if (!entry.isDiscarded) {
      await api.runCommand({ commandId: entry.commandId, senderId: userId, ...buildCommand(entry) });
    } else if (urls.length > 0) {
      await api.runCommand({
        commandId: createId(),
        senderId: userId,
        commandName: 'discardUploads',
        params: { urls },
      });
    }
  };
}
