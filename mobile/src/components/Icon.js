import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme/ThemeContext.js';

/** Decorative: the control around it carries the label. With `isScalable`, it grows with the text beside it. */
export function Icon({ name, size = 20, color = 'text', isScalable = false, style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={2}
      style={style}
      aria-hidden
    />
  );
}
