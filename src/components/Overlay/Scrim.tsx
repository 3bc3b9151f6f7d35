import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../styles/theme';
import { styles } from './styles';

interface ScrimProps {
  progress: SharedValue<number>;
  onPress: () => void;
  color?: 'scrim' | 'scrimFullHeight';
}

export function Scrim({
  progress,
  onPress,
  color = 'scrim',
}: ScrimProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.layer, { backgroundColor }, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => onPress()} style={styles.host} />
    </Animated.View>
  );
}
