import { useCallback, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { motion } from './tokens';

type DurationName = keyof typeof motion.durationMs;
export type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

const [x1, y1, x2, y2] = motion.easingBezier;
const easing = Easing.bezier(x1, y1, x2, y2);
const SHAKE_OFFSETS = [-8, 8, -8, 8, 0];

/** For movement, which jumps to its end value under reduced motion. */
export function getMoveTiming(name: DurationName): WithTimingConfig {
  return { duration: motion.durationMs[name], easing };
}

/** For opacity, which also animates under reduced motion. */
export function getFadeTiming(name: DurationName): WithTimingConfig {
  return { ...getMoveTiming(name), reduceMotion: ReduceMotion.Never };
}

/** Fades in or out once, `delayMs` after mount. */
export function useDelayedFade(
  direction: 'in' | 'out',
  durationName: DurationName,
  delayMs: number,
): AnimatedViewStyle {
  const endOpacity = direction === 'in' ? 1 : 0;
  const opacity = useSharedValue(1 - endOpacity);
  useEffect(() => {
    const fade = withTiming(endOpacity, getFadeTiming(durationName));
    opacity.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [delayMs, durationName, endOpacity, opacity]);
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.value }));
}

/** The horizontal shake that marks rejected input. */
export function useShake(): {
  shakeStyle: AnimatedViewStyle;
  startShake: () => void;
} {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const startShake = useCallback(() => {
    const duration = motion.durationMs.shake / SHAKE_OFFSETS.length;
    offset.value = withSequence(
      ...SHAKE_OFFSETS.map(target => withTiming(target, { duration })),
    );
  }, [offset]);
  return { shakeStyle, startShake };
}
