import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { size, spacing } from './tokens';

/** The font scale cap of the tab bar, keypads and other fixed-size controls. */
export const CONTROL_MAX_FONT_SCALE = 1.2;

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WIDTH = 360;
const HOME_INDICATOR_INSET = 34;

export interface ScreenMetrics {
  width: number;
  height: number;
  fontScale: number;
  /** Side-by-side content stacks when this is true. */
  isLargeText: boolean;
  isNarrow: boolean;
}

export function useScreenMetrics(): ScreenMetrics {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    isNarrow: width < NARROW_WIDTH,
  };
}

/** Returns the padding that keeps bottom content clear of the system bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}

interface TabBarLayout {
  bottomOffset: number;
  /** From the screen's bottom edge to the top of the bar or its add button. */
  coveredHeight: number;
  listBottomPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const { bottom } = useSafeAreaInsets();
  const { isNarrow } = useScreenMetrics();
  // The bar may overlap a home indicator's inset, but not a button bar's.
  const bottomOffset =
    bottom > HOME_INDICATOR_INSET
      ? bottom + spacing.xs
      : Math.min(Math.max(bottom, spacing.md), spacing.xxl);
  const addButtonRise = isNarrow ? size.addButtonDiameter + spacing.sm : 0;
  const coveredHeight = bottomOffset + size.tabBarHeight + addButtonRise;
  return {
    bottomOffset,
    coveredHeight,
    listBottomPadding: coveredHeight + spacing.xl,
  };
}
