import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText } from '../FittedText/FittedText';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme, type ColorName } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { styles } from './styles';

interface CurrencySymbolProps {
  code: string;
  diameter: number;
  background: ColorName;
  color?: ColorName;
}

export function CurrencySymbol({
  code,
  diameter,
  background,
  color,
}: CurrencySymbolProps): ReactElement {
  const backgroundColor = useTheme().colors[background];
  const symbol = useFormatter().getCurrencySymbol(code);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, backgroundColor }]}>
      <FittedText
        text={symbol}
        variant={symbol.length === 1 ? 'headline' : 'captionStrong'}
        color={color}
        maxWidth={diameter - spacing.xs}
        maxFontSizeMultiplier={1}
      />
    </View>
  );
}
