import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useDelayedFade } from '../../styles/animation';
import { motion } from '../../styles/tokens';

/** Reserves its space at once, and fades in only when loading is slow. */
export function SkeletonFade({ style, ...viewProps }: ViewProps): ReactElement {
  const fadeStyle = useDelayedFade('in', 'fade', motion.skeletonDelayMs);
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
