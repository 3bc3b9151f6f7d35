import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getFadeTiming } from '../../styles/animation';
import { motion } from '../../styles/tokens';
import { styles } from './styles';

interface OverlayLayerProps {
  id: string;
  isClosing: boolean;
  isTopmost: boolean;
  onClosed: (id: string) => void;
  children: ReactNode;
}

/** True inside an overlay that is running its exit animation. */
export const OverlayClosingContext = createContext(false);

/** Keeps a closed overlay mounted, but inert, until it has animated out. */
export function OverlayLayer({
  id,
  isClosing,
  isTopmost,
  onClosed,
  children,
}: OverlayLayerProps): ReactElement {
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timeout = setTimeout(() => onClosed(id), motion.durationMs.fade);
    return () => clearTimeout(timeout);
  }, [id, isClosing, onClosed]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      style={[styles.layer, isClosing && styles.closingLayer]}>
      <OverlayClosingContext value={isClosing}>
        {children}
      </OverlayClosingContext>
    </View>
  );
}

/** Animates from 0 to 1 as the overlay opens, and back as it closes. */
export function useOverlayProgress(
  openDuration: 'sheet' | 'fade',
): SharedValue<number> {
  const isClosing = useContext(OverlayClosingContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      isClosing
        ? withTiming(0, getFadeTiming('fade'))
        : withTiming(1, getFadeTiming(openDuration)),
    );
  }, [isClosing, openDuration, progress]);
  return progress;
}
