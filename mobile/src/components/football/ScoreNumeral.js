import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../Text.js';

/** A team's score, which pops when it rises. The other props are those of `Text`. */
export function ScoreNumeral({ score, ...textProps }) {
  const scale = useSharedValue(1);
  const previousScoreRef = useRef(score);
  useEffect(() => {
    if (score > previousScoreRef.current) scale.set(withSequence(withTiming(1.45, { duration: 180 }), withSpring(1)));
    previousScoreRef.current = score;
  }, [score, scale]);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={popStyle}>
      <Text variant="numeral" {...textProps}>
        {score}
      </Text>
    </Animated.View>
  );
}
