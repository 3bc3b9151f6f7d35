import { useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getMoveTiming, type AnimatedViewStyle } from '../../styles/animation';
import { motion } from '../../styles/tokens';

const COLLAPSE_TIMING = getMoveTiming('rowCollapse');

interface RowCollapse {
  /** For a view whose parent clips it. */
  collapseStyle: AnimatedViewStyle;
  measureRow: (event: LayoutChangeEvent) => void;
  collapseRow: () => Promise<void>;
  expandRow: () => void;
}

/** A change of `entryId` means that the row was recycled, and expands it. */
export function useRowCollapse(entryId: string): RowCollapse {
  const rowHeight = useRef(0);
  const marginTop = useSharedValue(0);
  useLayoutEffect(() => () => marginTop.set(0), [entryId, marginTop]);
  return {
    collapseStyle: useAnimatedStyle<ViewStyle>(() => ({
      marginTop: marginTop.value,
    })),
    measureRow(event) {
      rowHeight.current = event.nativeEvent.layout.height;
    },
    collapseRow() {
      marginTop.set(withTiming(-rowHeight.current, COLLAPSE_TIMING));
      return new Promise(resolve =>
        setTimeout(resolve, motion.durationMs.rowCollapse),
      );
    },
    expandRow: () => marginTop.set(withTiming(0, COLLAPSE_TIMING)),
  };
}
