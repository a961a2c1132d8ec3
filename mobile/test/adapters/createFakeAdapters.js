import { View } from 'react-native';

export function createFakeAdapters() {
  return { Shimmer: View };
}
