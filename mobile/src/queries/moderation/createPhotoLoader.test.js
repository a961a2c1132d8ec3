import { LIMITS } from '@cupside/domain';
import { createPhotoLoader } from './createPhotoLoader.js';

test('more photos than one request allows are split over two commands', async () => {
  const api = { runCommand: jest.fn(async () => []) };
  const loadPhotoUrl = createPhotoLoader(api, 'tournament-1');
  const entries = Array.from({ length: LIMITS.photosPerRequest + 1 }, (_, index) => ({ id: `player-${index}` }));

  await Promise.all(entries.map(loadPhotoUrl));

  const batchSizes = api.runCommand.mock.calls.map(([{ params }]) => params.playerIds.length);
  expect(batchSizes).toEqual([LIMITS.photosPerRequest, 1]);
});
