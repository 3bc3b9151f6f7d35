import type { ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { DEFAULT_BOOK_COLOR, headerGradient } from '../../styles/bookColors';
import { THEMES, useTheme } from '../../styles/theme';
import { useSvgId } from '../Gradient/Gradient';

const VIEW_BOX = '-57 -57 114 114';

function CoinFace({ stroke }: { stroke: string }): ReactElement {
  return (
    <G fill="none" stroke={stroke} strokeLinecap="round">
      <Circle r={47} strokeWidth={3} strokeDasharray="0.01 8.193" />
      <Path
        d="M-7 -26L-15 26M15 -26L7 26M-23 -10H27M-27 10H23"
        strokeWidth={9}
      />
    </G>
  );
}

export function CoinLogo({ diameter }: { diameter: number }): ReactElement {
  const gradientId = useSvgId();
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={-26}
          y1={26}
          x2={26}
          y2={-26}>
          {DEFAULT_BOOK_COLOR.gradientLight.map((color, index) => (
            <Stop
              key={color}
              offset={headerGradient.stopOffsets[index]}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Circle r={56} fill={THEMES.light.colors.primary} />
      <CoinFace stroke={`url(#${gradientId})`} />
    </Svg>
  );
}

export function CoinWatermark({
  diameter,
}: {
  diameter: number;
}): ReactElement {
  const { headerWatermark } = useTheme().colors;
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
      <Circle r={56} fill="none" stroke={headerWatermark} strokeWidth={1.8} />
      <CoinFace stroke={headerWatermark} />
    </Svg>
  );
}
