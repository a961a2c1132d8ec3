import { View } from 'react-native';

export function BrowserShimmer({ width, height, borderRadius, color }) {
  return <View style={{ width, height, borderRadius, backgroundColor: color }} />;
}
