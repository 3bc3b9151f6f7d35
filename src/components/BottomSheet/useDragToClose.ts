import { usePanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMoveTiming } from '../../styles/animation';

const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;
const RETURN_TIMING = getMoveTiming('sheet');

interface DragToClose {
  dragGesture: ReturnType<typeof usePanGesture>;
  dragOffset: SharedValue<number>;
}

/** Calls `onClose` after a long or fast downward drag. */
export function useDragToClose(onClose: () => void): DragToClose {
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: event => {
      dragOffset.value = Math.max(event.translationY, 0);
    },
    onDeactivate: event => {
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      dragOffset.value = withTiming(0, RETURN_TIMING);
    },
  });
  return { dragGesture, dragOffset };
}
