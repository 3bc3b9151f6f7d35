import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText } from '../../../components/FittedText/FittedText';
import { toMajorUnits } from '../../../domain/money';
import { useFormatter } from '../../../hooks/useFormatter';
import { CONTROL_MAX_FONT_SCALE } from '../../../styles/layout';
import { useStyles } from './styles';

interface AxisLabelsProps {
  axisMaxMinor: number;
  currency: string;
  plotLeft: number;
  plotWidth: number;
}

const MIN_ABBREVIATED_AMOUNT = 100_000;

export function AxisLabels({
  axisMaxMinor,
  currency,
  plotLeft,
  plotWidth,
}: AxisLabelsProps): ReactElement {
  const styles = useStyles();
  const { formatCompactAmount, formatMajorUnits } = useFormatter();
  const tickSpacing = plotWidth / 2;

  function formatTick(tickMinor: number): string {
    return toMajorUnits(axisMaxMinor, currency) >= MIN_ABBREVIATED_AMOUNT
      ? formatCompactAmount(tickMinor, currency)
      : formatMajorUnits(toMajorUnits(tickMinor, currency), currency, 0);
  }

  return (
    <View style={[styles.axis, { marginLeft: plotLeft - tickSpacing / 2 }]}>
      {[0, axisMaxMinor / 2, axisMaxMinor].map(tickMinor => (
        <View key={tickMinor} style={[styles.tick, { width: tickSpacing }]}>
          <FittedText
            text={formatTick(tickMinor)}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            maxWidth={tickSpacing}
          />
        </View>
      ))}
    </View>
  );
}
