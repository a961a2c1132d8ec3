import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                align="center"
                weight={isSelected ? 700 : 600}
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.inset,
    },
    target: { flex: 1, minHeight: TOUCH_TARGET, padding: spacing.xs },
    segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.sm },
    selected: { backgroundColor: colors.accent },
  });
