import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { headerGradient } from '../../styles/bookColors';
import { styles } from './styles';

interface GradientProps {
  colors: readonly string[];
  /** One offset from 0 to 1 per colour. */
  offsets: readonly number[];
  /** The default direction is bottom left to top right. */
  isHorizontal?: boolean;
}

/** Returns an id that is unique per component and valid in `url(#id)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function Gradient({
  colors,
  offsets,
  isHorizontal,
}: GradientProps): ReactElement {
  const gradientId = useSvgId();
  const { start, end } = headerGradient;
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={start.x}
            y1={isHorizontal ? end.y : start.y}
            x2={end.x}
            y2={end.y}>
            {colors.map((color, index) => (
              <Stop key={index} offset={offsets[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
