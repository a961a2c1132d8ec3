import { createFakeMedia } from '../../../test/adapters/createFakeMedia.js';
import { createFakeApi } from '../../../test/createFakeApi.js';
import { createFakeNetwork } from '../../../test/createFakeNetwork.js';
import { createMemoryStorage } from '../../../test/createMemoryStorage.js';
import { advanceTime } from '../../../test/openOrganizerData.js';
import { buildBox, buildVideo, openMemoryFile, VIDEO_LOCATION } from '../../../test/videoFiles.js';
import { ApiError } from '../../api/ApiError.js';
import { openUploadQueue } from './openUploadQueue.js';

const RETRY_DELAY_MS = 1000;
const VIDEO_STORY = {
  kind: 'story',
  tournamentId: 'tournament-1',
  mediaType: 'video',
  durationMs: 4000,
  files: {
    image: { uri: 'temporary/frame', name: 'goal.jpg', contentType: 'image/jpeg' },
    video: { uri: 'temporary/goal', name: 'goal.mp4', contentType: 'video/mp4' },
  },
};

function createPhone() {
  const commands = { createStory: jest.fn(), discardUploads: jest.fn() };
  const api = createFakeApi({ commands, network: createFakeNetwork() });
  const adapters = { ...createFakeMedia(), api, storage: createMemoryStorage() };
  const openQueue = () =>
    openUploadQueue({ ...adapters, userId: 'user-1', onError: jest.fn(), getRetryDelayMs: () => RETRY_DELAY_MS });
  return { ...adapters, commands, openQueue };
}

async function enqueueVideo(phone) {
  const queue = await phone.openQueue();
  await queue.enqueueUpload(VIDEO_STORY);
  await advanceTime();
  return queue;
}

/** The preview is uploaded, and the video fails once. */
function failVideoOnce({ mediaStore }) {
  mediaStore.upload.mockResolvedValueOnce('https://media.example/frame').mockRejectedValueOnce(new Error('timeout'));
}

function setVideoBytes({ fileStore }, bytes) {
  fileStore.editFile = async (_path, applyEdit) => applyEdit(openMemoryFile(bytes));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the durable copies are uploaded, not the temporary files', async () => {
  const phone = createPhone();

  await enqueueVideo(phone);

  expect(phone.mediaStore.upload.mock.calls.map(([{ uri }]) => uri)).toEqual([
    'durable/temporary/frame',
    'durable/temporary/goal',
  ]);
});

test('a video has lost its location once it is queued', async () => {
  const phone = createPhone();
  const video = buildVideo({ movieBoxes: [buildBox('udta', buildBox('©xyz', VIDEO_LOCATION))] });
  setVideoBytes(phone, video);
  const queue = await phone.openQueue();

  await queue.enqueueUpload(VIDEO_STORY);

  expect(video.includes(VIDEO_LOCATION)).toBe(false);
});

test('a video whose metadata cannot be erased is neither queued nor kept', async () => {
  const phone = createPhone();
  setVideoBytes(phone, new Uint8Array(100));
  const queue = await phone.openQueue();

  await expect(queue.enqueueUpload(VIDEO_STORY)).rejects.toMatchObject({ code: 'media-unreadable' });
  expect([queue.getUploads(), phone.fileStore.listPaths()]).toEqual([[], []]);
});

test('a posted story leaves no file on the phone', async () => {
  const phone = createPhone();

  const queue = await enqueueVideo(phone);

  expect([queue.getUploads(), phone.fileStore.listPaths()]).toEqual([[], []]);
});

test('a failed upload is retried', async () => {
  const phone = createPhone();
  failVideoOnce(phone);
  const queue = await enqueueVideo(phone);
  expect(queue.getUploads()).toMatchObject([{ phase: 'failed' }]);

  await advanceTime(RETRY_DELAY_MS);

  expect(phone.commands.createStory).toHaveBeenCalledTimes(1);
});

test('after a restart, the story is posted with the preview that was already uploaded', async () => {
  const phone = createPhone();
  failVideoOnce(phone);
  await (await enqueueVideo(phone)).stop();

  await phone.openQueue();
  await advanceTime();

  expect(phone.api.sentCommands).toMatchObject([
    { params: { previewUrl: 'https://media.example/frame', mediaUrl: 'https://media.example/goal.mp4' } },
  ]);
});

test('discarding a partly uploaded story asks the server to remove its file', async () => {
  const phone = createPhone();
  failVideoOnce(phone);
  const queue = await enqueueVideo(phone);

  await queue.discardUpload(queue.getUploads()[0].uploadId);
  await advanceTime(RETRY_DELAY_MS);

  expect(phone.api.sentCommands).toMatchObject([
    { commandName: 'discardUploads', params: { urls: ['https://media.example/frame'] } },
  ]);
});

test('a refused story is retried under a new commandId', async () => {
  const phone = createPhone();
  phone.commands.createStory.mockRejectedValueOnce(new ApiError('rate-limited', 'count=50'));
  const queue = await enqueueVideo(phone);

  await queue.retryUpload(queue.getUploads()[0].uploadId);
  await advanceTime();

  expect(new Set(phone.api.sentCommands.map(({ commandId }) => commandId)).size).toBe(2);
});

test('a file that cannot be copied is not queued', async () => {
  const phone = createPhone();
  phone.fileStore.saveFile = () => Promise.reject(new Error('no space left'));
  const queue = await phone.openQueue();

  await expect(queue.enqueueUpload(VIDEO_STORY)).rejects.toMatchObject({ code: 'storage-failed' });
  expect(queue.getUploads()).toEqual([]);
});
