import { View } from 'react-native';
import { fakeDateTimePicker } from './fakeDateTimePicker.js';
import { createFakeDeepLinks } from './createFakeDeepLinks.js';
import { createFakeLocation } from './createFakeLocation.js';
import { createFakeNotifier } from './createFakeNotifier.js';
import { createFakeMedia } from './createFakeMedia.js';
import { FakeMap } from './FakeMap.js';

export function createFakeAdapters() {
  return {
    ...createFakeMedia(),
    dateTimePicker: fakeDateTimePicker,
    deepLinks: createFakeDeepLinks(),
    joinUrl: 'https://cupside.example/join',
    exportFiles: {
      captureImage: jest.fn().mockResolvedValue('file:///image.png'),
      writeText: jest.fn().mockResolvedValue('file:///text'),
    },
    shareSheet: { shareText: jest.fn().mockResolvedValue(), shareFile: jest.fn().mockResolvedValue() },
    notifier: createFakeNotifier(),
    textFilePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    Shimmer: View,
    location: createFakeLocation(),
    MapView: FakeMap,
    clearImageCaches: jest.fn().mockResolvedValue(),
    setNativeAppearance: jest.fn(),
  };
}
