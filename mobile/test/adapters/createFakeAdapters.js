import { View } from 'react-native';
import { fakeDateTimePicker } from './fakeDateTimePicker.js';

export function createFakeAdapters() {
  return { dateTimePicker: fakeDateTimePicker, Shimmer: View };
}
