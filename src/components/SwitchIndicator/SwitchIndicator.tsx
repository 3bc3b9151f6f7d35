import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { getMoveTiming } from '../../styles/animation';
import { THUMB_TRAVEL, useStyles } from './styles';

const THUMB_TIMING = getMoveTiming('fade');

/** Draws a switch. Its parent, which includes the label, is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]}
      />
    </View>
  );
}
