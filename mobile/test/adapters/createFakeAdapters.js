import { View } from 'react-native';
import { fakeDateTimePicker } from './fakeDateTimePicker.js';
import { createFakeLocation } from './createFakeLocation.js';
import { FakeMap } from './FakeMap.js';

export function createFakeAdapters() {
  return {
    dateTimePicker: fakeDateTimePicker,
    Shimmer: View,
    location: createFakeLocation(),
    MapView: FakeMap,
    clearImageCaches: jest.fn().mockResolvedValue(),
    setNativeAppearance: jest.fn(),
  };
}
