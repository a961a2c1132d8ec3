import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { FontScalingContext } from '../Text.js';

/** The factor by which the system enlarges a `Text` with this `maxFontSizeMultiplier`. */
export function useTextScale(maxFontSizeMultiplier) {
  const { fontScale } = useWindowDimensions();
  return useContext(FontScalingContext) ? Math.min(Math.max(fontScale, 1), maxFontSizeMultiplier) : 1;
}
