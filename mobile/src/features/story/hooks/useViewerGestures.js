import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const HOLD_DURATION_MS = 400;
const PREVIOUS_ZONE_FRACTION = 0.4;
const DRAG_START_DISTANCE = 16;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;

/** The viewer's tap, hold and swipe down, and the style that makes the story follow the swipe. */
export function useViewerGestures({ onPrevious, onNext, onHold, onDragChange, onClose }) {
  const { width, height } = useWindowDimensions();
  const dragDistance = useSharedValue(0);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_START_DISTANCE)
    .onStart(({ absoluteX }) => (absoluteX < width * PREVIOUS_ZONE_FRACTION ? onPrevious() : onNext()));
  const hold = Gesture.LongPress().runOnJS(true).minDuration(HOLD_DURATION_MS).onStart(onHold);
  const swipe = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onStart(() => scheduleOnRN(onDragChange, true))
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withTiming(0));
        scheduleOnRN(onDragChange, false);
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    borderRadius: Math.min(dragDistance.get() / 3, 28),
    transform: [{ translateY: dragDistance.get() }, { scale: interpolate(dragDistance.get(), [0, height], [1, 0.7]) }],
  }));

  return { gesture: Gesture.Race(swipe, hold, tap), dragStyle };
}
