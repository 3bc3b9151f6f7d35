import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { useBarGrowth } from '../../../hooks/useBarGrowth';
import { radius } from '../../../styles/tokens';
import { PLOT_HEIGHT } from './styles';

interface TrendBarProps {
  index: number;
  x: number;
  width: number;
  height: number;
  color: string;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);

export function TrendBar({
  index,
  x,
  width,
  height,
  color,
}: TrendBarProps): ReactElement {
  const progress = useBarGrowth(index);
  const animatedProps = useAnimatedProps(() => ({
    y: PLOT_HEIGHT - height * progress.value,
    height: height * progress.value,
  }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      x={x}
      width={width}
      rx={Math.min(radius.chartBar, height / 2)}
      fill={color}
    />
  );
}
