import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../../components/FittedText/FittedText';
import { toMajorUnits } from '../../../domain/money';
import { useFormatter } from '../../../hooks/useFormatter';
import { styles, VALUE_HEIGHT, VALUE_WIDTH } from './styles';

interface BarValueProps {
  amountMinor: number;
  currency: string;
  barHeight: number;
}

const MAX_LENGTH_WITH_SYMBOL = 6;

/** The rounded amount above a bar. Its parent starts at the plot's baseline. */
export function BarValue({
  amountMinor,
  currency,
  barHeight,
}: BarValueProps): ReactElement {
  const { formatCompactAmount, formatMajorUnits } = useFormatter();
  const text = formatMajorUnits(
    toMajorUnits(amountMinor, currency),
    currency,
    0,
  );
  return (
    <View style={[styles.value, { top: -barHeight - VALUE_HEIGHT }]}>
      <FittedText
        text={
          text.length <= MAX_LENGTH_WITH_SYMBOL
            ? text
            : formatCompactAmount(amountMinor, currency)
        }
        variant="captionStrong"
        maxFontSizeMultiplier={1}
        maxWidth={VALUE_WIDTH}
      />
    </View>
  );
}
