import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { mediaPicker } from './mediaPicker.js';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const pickFromLibrary = () => mediaPicker.pickFile({ source: 'library', mediaType: 'mixed' });

test('the duration of a video is converted from seconds', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///goal.mp4', type: 'video/mp4', duration: 12.5 }] });

  expect(await pickFromLibrary()).toMatchObject({ contentType: 'video/mp4', durationMs: 12_500 });
});

test('cancelling resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickFromLibrary()).toBeNull();
});

test('a blocked camera permission on iOS rejects with code=camera-denied', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  const pick = mediaPicker.pickFile({ source: 'camera', mediaType: 'photo' });
  platform.restore();

  await expect(pick).rejects.toMatchObject({ code: 'camera-denied' });
});

test.each([
  ['permission', 'camera-denied'],
  ['camera_unavailable', 'camera-unavailable'],
  ['others', 'media-unreadable'],
])('errorCode=%s rejects with code=%s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(mediaPicker.pickFile({ source: 'camera', mediaType: 'photo' })).rejects.toMatchObject({ code });
});
