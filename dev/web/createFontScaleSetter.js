import { Dimensions } from 'react-native';

/**
 * Returns `setFontScale(fontScale)`, which changes the `fontScale` of `useWindowDimensions`. React Native Web always
 * reports 1 and rejects `Dimensions.set`, so a listener amends each change event. Call this before the app renders,
 * so that the listener runs before those of the components.
 */
export function createFontScaleSetter() {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
  return function setFontScale(fontScale) {
    currentFontScale = fontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
