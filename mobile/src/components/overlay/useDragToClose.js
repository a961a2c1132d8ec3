import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DRAG_START_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** A long or fast downward drag calls `onClose`. `dragDistance` is a shared value that follows the finger. */
export function useDragToClose(onClose) {
  const dragDistance = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // Resets in either case, because `onClose` may keep the sheet open to ask about unsaved input.
      dragDistance.set(withTiming(0));
      if (isCompleted && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)) scheduleOnRN(onClose);
    });
  return { dragGesture, dragDistance };
}
