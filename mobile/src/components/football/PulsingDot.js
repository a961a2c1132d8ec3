import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext.js';

/** The mark of a live match. Reanimated keeps it still under the system's reduced-motion setting. */
export function PulsingDot({ color = 'white', size = 6 }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const dotStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] };
  return <Animated.View style={[dotStyle, pulseStyle]} />;
}
