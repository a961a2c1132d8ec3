import { useWindowDimensions } from 'react-native';

const MIN_UNSCALED_WIDTH = 250;

/** Whether the system's text size is so large for the window that decoration should give way to text. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
