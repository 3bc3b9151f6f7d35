import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useDelayedFade } from '../../styles/animation';
import { motion } from '../../styles/tokens';
import { useStyles } from './styles';

/** A row background that fades out once the list has scrolled to it. */
export function SavedHighlight(): ReactElement {
  const styles = useStyles();
  const fadeStyle = useDelayedFade(
    'out',
    'rowHighlight',
    motion.durationMs.sheet,
  );
  return (
    <Animated.View style={[styles.overlay, styles.highlight, fadeStyle]} />
  );
}
