import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookColorContext } from '../../styles/bookColors';
import { spacing } from '../../styles/tokens';
import { CoinWatermark } from '../Coin/Coin';
import { BookGradient } from '../Gradient/BookGradient';
import { Transition } from '../Transition/Transition';
import { styles } from './styles';

interface GradientHeaderProps {
  children: ReactNode;
  hasWatermark?: boolean;
  style?: StyleProp<ViewStyle>;
}

const SAFE_AREA_GAP = 7;
const WATERMARK_DIAMETER = 140;
const WATERMARK_OFFSET = 22;

/** Returns the distance from the screen's top edge to a header's controls. */
export function useHeaderTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + SAFE_AREA_GAP, spacing.md);
}

/** The current book's colour bar, drawn behind the status bar. */
export function GradientHeader({
  children,
  hasWatermark,
  style,
}: GradientHeaderProps): ReactElement {
  const paddingTop = useHeaderTopPadding();
  const bookColor = useContext(BookColorContext);
  return (
    <View style={[styles.header, { paddingTop }, style]}>
      <Transition kind="fade" value={bookColor} style={styles.background}>
        <BookGradient />
        {hasWatermark && (
          <View
            style={[styles.watermark, { top: paddingTop + WATERMARK_OFFSET }]}>
            <CoinWatermark diameter={WATERMARK_DIAMETER} />
          </View>
        )}
      </Transition>
      {children}
    </View>
  );
}
