import { DomainError, requireAllowedDuration, requireAllowedSize } from '@cupside/domain';

async function preparePhoto({ encodePhoto, fileStore }, { uri, name }, maxSideLength) {
  const encodedUri = await encodePhoto(uri, maxSideLength);
  requireAllowedSize({ mediaType: 'photo', byteCount: await fileStore.getByteCount(encodedUri) });
  return { uri: encodedUri, name: `${name.replace(/\.\w+$/, '')}.jpg`, contentType: 'image/jpeg' };
}

async function prepareVideo(adapters, { durationMs, ...video }, maxSideLength) {
  const { mediaPicker, fileStore } = adapters;
  if (durationMs === null) throw new DomainError('media-unreadable', 'the video has durationMs=null');
  requireAllowedDuration(durationMs);
  requireAllowedSize({ mediaType: 'video', byteCount: await fileStore.getByteCount(video.uri) });
  const frame = { uri: await mediaPicker.extractVideoFrame(video.uri), name: video.name };
  return {
    mediaType: 'video',
    durationMs,
    files: { image: await preparePhoto(adapters, frame, maxSideLength), video },
  };
}

/**
 * Turns a picked file into `{ mediaType, durationMs, files: { image, video? } }`, where `image` is the photo or the
 * video's preview frame. Rejects with a coded error that names the cause.
 */
export async function prepareMedia(adapters, file, maxSideLength) {
  try {
    if (file.contentType.startsWith('video/')) return await prepareVideo(adapters, file, maxSideLength);
    return {
      mediaType: 'photo',
      durationMs: null,
      files: { image: await preparePhoto(adapters, file, maxSideLength) },
    };
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('media-unreadable', `contentType=${file.contentType} cannot be decoded: ${error.message}`);
  }
}
