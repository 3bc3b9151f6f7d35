import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { getFadeTiming } from '../../styles/animation';
import { motion } from '../../styles/tokens';

/** Reserves its space at once, and fades in only when loading is slow. */
export function SkeletonFade({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withDelay(
        motion.skeletonDelayMs,
        withTiming(1, getFadeTiming('fade')),
        ReduceMotion.Never,
      ),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
