import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getFadeTiming } from '../../styles/animation';
import { motion } from '../../styles/tokens';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { ScalePressable } from '../ScalePressable/ScalePressable';
import { useStyles } from './styles';

export interface Notice {
  message: string;
  icon: IconName;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends Notice {
  onHide: () => void;
}

export function Toast({
  message,
  icon,
  action,
  onHide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  const opacity = useSharedValue(0);
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(1, getFadeTiming('fade')));
    remainingFraction.set(
      withTiming(0, {
        duration: motion.snackbarTimeoutMs,
        easing: Easing.linear,
      }),
    );
  }, [opacity, remainingFraction]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const timeoutBarStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.value }],
  }));

  return (
    <Animated.View
      role="status"
      style={[styles.toast, !action && styles.passiveToast, fadeStyle]}>
      <Icon name={icon} size={20} color="onSnackbar" />
      <AppText
        variant="label"
        color="onSnackbar"
        numberOfLines={4}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <>
          <ScalePressable
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}>
            <AppText variant="bodyStrong" color="snackbarAction">
              {action.label}
            </AppText>
          </ScalePressable>
          <Animated.View style={[styles.timeoutBar, timeoutBarStyle]} />
        </>
      )}
    </Animated.View>
  );
}
