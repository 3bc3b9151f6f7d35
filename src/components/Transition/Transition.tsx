import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getFadeTiming, getMoveTiming } from '../../styles/animation';

interface TransitionProps {
  /** A change of this value starts the animation. */
  value: string;
  /** `monthTransition` also slides, from the right when `value` increases. */
  kind: 'fade' | 'monthTransition';
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const SLIDE_DISTANCE = 24;

/** Animates its children in, without remounting them. */
export function Transition({
  value,
  kind,
  children,
  style,
}: TransitionProps): ReactElement {
  const previousValue = useRef(value);
  const opacity = useSharedValue(1);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    if (value === previousValue.current) {
      return;
    }
    opacity.set(0);
    opacity.set(withTiming(1, getFadeTiming(kind)));
    if (kind === 'monthTransition') {
      offset.set(
        value > previousValue.current ? SLIDE_DISTANCE : -SLIDE_DISTANCE,
      );
      offset.set(withTiming(0, getMoveTiming(kind)));
    }
    previousValue.current = value;
  }, [kind, offset, opacity, value]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{ translateX: offset.value }],
  }));
  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
