import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is `[{ value, label }]`. Two share the width equally; more are sized by their labels, so that no word breaks. */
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
            style={[styles.target, options.length === 2 && styles.half]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                align="center"
                weight={isSelected ? 700 : 600}
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={2}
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
    half: { flexBasis: 0 },
    target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: spacing.xs },
    segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.sm },
    selected: { backgroundColor: colors.accent },
  });
