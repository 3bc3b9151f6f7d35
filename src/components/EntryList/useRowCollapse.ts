import { useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Entry } from '../../domain/types';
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

/**
 * Expands the row when it is recycled for another entry, or when an Undo
 * rewrites its entry before the list has removed the row.
 */
export function useRowCollapse({ id, updatedAt }: Entry): RowCollapse {
  const rowHeight = useRef(0);
  const marginTop = useSharedValue(0);
  useLayoutEffect(() => () => marginTop.set(0), [id, marginTop, updatedAt]);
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
