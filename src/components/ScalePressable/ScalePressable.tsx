import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getFadeTiming } from '../../styles/animation';
import { motion } from '../../styles/tokens';

interface ScalePressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = getFadeTiming('press');
const SCALE_REDUCTION = 1 - motion.pressedScale;
const OPACITY_REDUCTION = 0.4;

/** A button that shrinks while pressed, or fades under reduced motion. */
export function ScalePressable({
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - pressProgress.value * OPACITY_REDUCTION }
      : { transform: [{ scale: 1 - pressProgress.value * SCALE_REDUCTION }] },
  );
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
    />
  );
}
