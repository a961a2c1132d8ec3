import { createFakeMedia } from '../../../test/adapters/createFakeMedia.js';
import { prepareMedia } from './prepareMedia.js';

const PHOTO = { uri: 'photo', name: 'team.heic', contentType: 'image/heic', durationMs: null };
const VIDEO = { uri: 'video', name: 'goal.mov', contentType: 'video/quicktime', durationMs: 12_000 };

test('a photo is replaced by its re-encoded JPEG', async () => {
  const { files } = await prepareMedia(createFakeMedia(), PHOTO, 1920);

  expect(files).toEqual({ image: { uri: 'photo.encoded', name: 'team.jpg', contentType: 'image/jpeg' } });
});

test('a video gets a re-encoded preview frame', async () => {
  const { files } = await prepareMedia(createFakeMedia(), VIDEO, 1920);

  expect(files.image.uri).toBe('video.frame.encoded');
});

test('a photo that cannot be re-encoded is refused instead of passed on', async () => {
  const adapters = createFakeMedia();
  adapters.encodePhoto.mockRejectedValue(new Error('unsupported format'));

  await expect(prepareMedia(adapters, PHOTO, 1920)).rejects.toMatchObject({ code: 'media-unreadable' });
});

test('a video over 100 MB is refused', async () => {
  const adapters = createFakeMedia();
  adapters.fileStore.getByteCount.mockResolvedValue(100_000_001);

  await expect(prepareMedia(adapters, VIDEO, 1920)).rejects.toMatchObject({ values: { limitName: 'videoBytes' } });
});
