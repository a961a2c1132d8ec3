import { StyleSheet, View } from 'react-native';
import { darkColors } from '../theme/colors.js';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'textSecondary',
  onAccent: 'onAccent',
  onImage: 'white',
  filled: 'onAccent',
};

/** A 40 disc inside a full touch target. */
export function IconButton({ icon, label, variant = 'outlined', hasDot, disabled, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.disc, styles[variant]]}>
        <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
    outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
    onAccent: { backgroundColor: colors.onAccentDisc },
    onImage: { borderWidth: 1, borderColor: darkColors.outline, backgroundColor: colors.scrimLight },
    filled: { backgroundColor: colors.accent },
    disabled: { opacity: 0.35 },
    dot: {
      position: 'absolute',
      top: 2,
      right: 2,
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: colors.live,
    },
  });
