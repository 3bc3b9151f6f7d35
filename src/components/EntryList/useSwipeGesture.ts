import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMoveTiming, type AnimatedViewStyle } from '../../styles/animation';
import { size } from '../../styles/tokens';
import { MAX_SWIPE_DISTANCE } from './styles';

const ACTIVATION_DISTANCE = 12;
const OPEN_OFFSET = -size.swipeActionWidth;
const VELOCITY_PROJECTION_SECONDS = 0.05;
const SNAP_TIMING = getMoveTiming('rowCollapse');

interface SwipeGesture {
  swipeGesture: PanGesture;
  swipeStyle: AnimatedViewStyle;
}

/**
 * Slides a row to the left. The list stores which entry is swiped, so one row
 * is open at a time and a recycled row does not inherit the state.
 */
export function useSwipeGesture(
  entryId: string,
  isSwiped: boolean,
  onChangeSwipedEntry: (entryId: string | null) => void,
): SwipeGesture {
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);

  useLayoutEffect(() => () => offset.set(0), [entryId, offset]);
  useLayoutEffect(() => {
    if (!isSwiped) {
      offset.set(withTiming(0, SNAP_TIMING));
    }
  }, [isSwiped, offset]);

  const swipeGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      startOffset.value = offset.value;
      scheduleOnRN(onChangeSwipedEntry, entryId);
    },
    onUpdate: event => {
      offset.value = clamp(
        startOffset.value + event.translationX,
        -MAX_SWIPE_DISTANCE,
        0,
      );
    },
    onDeactivate: event => {
      const projectedOffset =
        offset.value + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      const isOpen = projectedOffset < OPEN_OFFSET / 2;
      offset.value = withTiming(isOpen ? OPEN_OFFSET : 0, SNAP_TIMING);
      scheduleOnRN(onChangeSwipedEntry, isOpen ? entryId : null);
    },
  });
  const swipeStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offset.value }],
  }));
  return { swipeGesture, swipeStyle };
}
