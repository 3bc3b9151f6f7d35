import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { getFadeTiming } from '../../styles/animation';
import { motion } from '../../styles/tokens';
import { useStyles } from './styles';

/** A row background that fades out once the editor's sheet has closed. */
export function SavedHighlight(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(
        motion.durationMs.sheet,
        withTiming(0, getFadeTiming('rowHighlight')),
        ReduceMotion.Never,
      ),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View style={[styles.overlay, styles.highlight, fadeStyle]} />
  );
}
