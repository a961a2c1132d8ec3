import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** `fireEvent.press(screen.getByTestId('map'), { lat, lng })` taps a point. Markers are found by their label. */
export function FakeMap({ ref, label, markers, onPress }) {
  useImperativeHandle(ref, () => ({ showArea() {}, zoomBy() {} }));
  return (
    <View testID="map" aria-label={label} onPress={onPress}>
      {markers.map((marker) => (
        <Pressable key={marker.key} role="button" aria-label={marker.label} onPress={marker.onPress} />
      ))}
    </View>
  );
}
