import { useEffect, useEffectEvent } from 'react';
import { cancelAnimation, Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A shared value that runs from 0 to 1 over `durationMs` of playing time, and then calls `onComplete`. */
export function useStoryProgress({ durationMs, isPlaying, onComplete }) {
  const progress = useSharedValue(0);
  const handleComplete = useEffectEvent(() => onComplete?.());

  useEffect(() => {
    if (!isPlaying) return undefined;
    const notifyComplete = () => handleComplete();
    // The bar is a clock rather than decoration, so reduced motion must not skip it.
    const timing = {
      duration: durationMs * (1 - progress.get()),
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(notifyComplete);
      }),
    );
    return () => cancelAnimation(progress);
  }, [durationMs, isPlaying, progress]);

  return progress;
}
