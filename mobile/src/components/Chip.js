import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * One choice of several; pass `role="checkbox"` where more than one can be selected.
 * Chips with `isFlexible` share the width of their row, which needs no gap.
 */
export function Chip({ label, isSelected, isFlexible, role = 'radio', ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={Boolean(isSelected)}
      style={[styles.target, isFlexible && styles.flexibleTarget]}
      {...props}
    >
      <View style={[styles.chip, isFlexible && styles.flexibleChip, isSelected && styles.selected]}>
        <Text variant="label" weight={isSelected ? 700 : 600} color={isSelected ? 'onAccent' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    chip: {
      minHeight: 36,
      minWidth: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    flexibleTarget: { flexGrow: 1, minWidth: TOUCH_TARGET, paddingHorizontal: 2 },
    flexibleChip: { minWidth: 0, paddingHorizontal: spacing.xs },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  });
