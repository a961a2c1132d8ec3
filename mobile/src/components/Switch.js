import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../theme/ThemeContext.js';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { Touchable } from './Touchable.js';

export function Switch({ label, value, onChange, disabled }) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 16 : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
    track: {
      width: 42,
      height: 26,
      padding: 3,
      borderRadius: 13,
      borderWidth: 1,
      borderColor: colors.fieldOutline,
      backgroundColor: colors.inset,
    },
    trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
    thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.textTertiary },
    thumbOn: { backgroundColor: colors.onAccent },
    disabled: { opacity: 0.4 },
  });
