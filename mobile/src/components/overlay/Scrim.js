import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext.js';

/** A shared value that runs from 0 to 1 when the component mounts. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 200, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}

export function Scrim({ progress, onPress }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
