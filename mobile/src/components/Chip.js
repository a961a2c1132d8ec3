import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One choice of several; pass `role="checkbox"` where more than one can be selected. */
export function Chip({ label, isSelected, role = 'radio', ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable role={role} aria-checked={Boolean(isSelected)} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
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
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  });
