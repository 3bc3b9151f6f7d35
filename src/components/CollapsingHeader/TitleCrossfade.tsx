import type { ReactElement, ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { AppText } from '../AppText/AppText';
import { styles } from './styles';

interface TitleCrossfadeProps {
  title: string;
  /** 0 shows `children`, and 1 shows the centred `title`. */
  progress: DerivedValue<number>;
  children: ReactNode;
}

export function TitleCrossfade({
  title,
  progress,
  children,
}: TitleCrossfadeProps): ReactElement {
  const fadeOutStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - 2 * progress.value, 0),
  }));
  const fadeInStyle = useAnimatedStyle(() => ({
    opacity: Math.max(2 * progress.value - 1, 0),
  }));
  return (
    <>
      <Animated.View pointerEvents="box-none" style={fadeOutStyle}>
        {children}
      </Animated.View>
      <Animated.View aria-hidden style={[styles.collapsedTitle, fadeInStyle]}>
        <AppText
          variant="headline"
          color="textOnHeader"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {title}
        </AppText>
      </Animated.View>
    </>
  );
}
