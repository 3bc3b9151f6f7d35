import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../components/Gradient/Gradient';
import { useBarGrowth } from '../../../hooks/useBarGrowth';
import { getTagTint } from '../../../styles/tagColors';
import { useTheme } from '../../../styles/theme';
import { radius } from '../../../styles/tokens';
import { ROW_HEIGHT } from './styles';

interface TagBarProps {
  rowIndex: number;
  tagName: string | null;
  width: number;
  previousWidth: number;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const BAR_RADIUS = radius.chartBar;
const BAR_OFFSET = 3;
const BAR_HEIGHT = 17;
const PREVIOUS_BAR_OFFSET = 22;
const PREVIOUS_BAR_HEIGHT = 3;

export function TagBar({
  rowIndex,
  tagName,
  width,
  previousWidth,
}: TagBarProps): ReactElement {
  const theme = useTheme();
  const gradientId = useSvgId();
  const progress = useBarGrowth(rowIndex);
  const { gradientStart, fill } = getTagTint(theme, tagName);
  // The bar starts left of the viewport, which clips its left corners.
  const animatedProps = useAnimatedProps(() => ({
    width: BAR_RADIUS + width * progress.value,
  }));
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={gradientStart} />
          <Stop offset={1} stopColor={fill} />
        </LinearGradient>
      </Defs>
      <AnimatedRect
        animatedProps={animatedProps}
        x={-BAR_RADIUS}
        y={rowIndex * ROW_HEIGHT + BAR_OFFSET}
        height={BAR_HEIGHT}
        rx={BAR_RADIUS}
        fill={`url(#${gradientId})`}
      />
      <Rect
        y={rowIndex * ROW_HEIGHT + PREVIOUS_BAR_OFFSET}
        width={previousWidth}
        height={PREVIOUS_BAR_HEIGHT}
        rx={PREVIOUS_BAR_HEIGHT / 2}
        fill={theme.colors.chartComparison}
      />
    </>
  );
}
