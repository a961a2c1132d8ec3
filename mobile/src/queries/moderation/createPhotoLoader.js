import { LIMITS } from '@cupside/domain';
import { createId } from '../core/createId.js';

/**
 * Returns `loadPhotoUrl(rosterEntry)`, which resolves to a URL or `null`. Calls in the same tick share one
 * `listRosterPhotos` command, so each photo can have its own cache entry without its own request.
 */
export function createPhotoLoader(api, tournamentId) {
  let openBatch = null;

  function createBatch() {
    const params = { tournamentId, playerIds: [] };
    const request = Promise.resolve().then(() => {
      openBatch = null;
      return api.runCommand({ commandId: createId(), commandName: 'listRosterPhotos', params });
    });
    return { playerIds: params.playerIds, request };
  }

  return async function loadPhotoUrl({ id, userId }) {
    if (!openBatch || openBatch.playerIds.length === LIMITS.photosPerRequest) openBatch = createBatch();
    openBatch.playerIds.push(id);
    const photos = await openBatch.request;
    return photos.find((photo) => photo.userId === userId)?.photoUrl ?? null;
  };
}
