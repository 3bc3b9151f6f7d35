import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../components/Gradient/Gradient';
import { useTheme } from '../../styles/theme';
import { size, spacing } from '../../styles/tokens';
import { useStyles } from './styles';

/** Fades list rows into the background as they scroll under the tab bar. */
export function BottomFade({
  bottomOffset,
}: {
  bottomOffset: number;
}): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const gradientId = useSvgId();
  const height = bottomOffset + size.tabBarHeight + spacing.lg;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.35} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
