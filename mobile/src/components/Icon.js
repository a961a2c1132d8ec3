import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme/ThemeContext.js';

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />;
}
