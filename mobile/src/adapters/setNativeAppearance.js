import { Appearance } from 'react-native';

/** Makes keyboards, pickers and share sheets follow `appearance`: `system`, `light` or `dark`. */
export function setNativeAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
