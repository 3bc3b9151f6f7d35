import { useEffect } from 'react';
import {
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getMoveTiming } from '../styles/animation';
import { motion } from '../styles/tokens';

/** Animates from 0 to 1 on mount, with a delay proportional to `barIndex`. */
export function useBarGrowth(barIndex: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(
        barIndex * motion.chartStaggerMs,
        withTiming(1, getMoveTiming('chart')),
      ),
    );
  }, [barIndex, progress]);
  return progress;
}
