import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { SkeletonFade } from './SkeletonFade';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height,
  borderRadius = radius.calendarCell,
  color = 'divider',
  style,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return (
    <SkeletonFade
      style={[{ width, height, borderRadius, backgroundColor }, style]}
    />
  );
}
