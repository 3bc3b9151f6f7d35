import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { FittedText } from '../../../components/FittedText/FittedText';
import type { Trend, TrendPoint } from '../../../domain/tagInsights';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Tint } from '../../../styles/tagColors';
import { useTheme } from '../../../styles/theme';
import { BarValue } from './BarValue';
import { BAR_GAP, PLOT_HEIGHT, styles } from './styles';
import { TrendBar } from './TrendBar';

export interface TrendProps {
  trend: Trend;
  currency: string;
  tint: Tint;
  width: number;
}

const MIN_BAR_HEIGHT = 2;
/** The distance from the last bar within which two values would overlap. */
const MIN_VALUE_DISTANCE = 2;

/** Shortens "10월" to "10", which fits under a bar. */
function removeMonthSuffix(label: string): string {
  return label.replace(/^(\d+)\D+$/, '$1');
}

export function AverageLine({
  y,
  width,
  tint,
}: Pick<TrendProps, 'width' | 'tint'> & { y: number }): ReactElement {
  return (
    <Line x2={width} y1={y} y2={y} stroke={tint.text} strokeDasharray="3 4" />
  );
}

export function TrendChart({
  trend,
  currency,
  tint,
  width,
}: TrendProps): ReactElement {
  const { colors } = useTheme();
  const { formatAmount, formatMonth } = useFormatter();
  const { points } = trend;
  const amounts = points.map(point => point.amountMinor);
  const peakMinor = Math.max(...amounts, 1);
  const peakIndex = amounts.lastIndexOf(peakMinor);
  const lastIndex = points.length - 1;
  const columnWidth = (width + BAR_GAP) / points.length;

  function getBarHeight(amountMinor: number): number {
    return Math.max((amountMinor / peakMinor) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  }

  function getBarColor(index: number): string {
    if (amounts[index] === 0) {
      return colors.divider;
    }
    if (index === lastIndex) {
      return colors.primary;
    }
    return index === peakIndex ? tint.fill : tint.gradientStart;
  }

  function hasValue(index: number): boolean {
    const isClearOfPeak = index - peakIndex >= MIN_VALUE_DISTANCE;
    return index === peakIndex || (index === lastIndex && isClearOfPeak);
  }

  function describePoint({ month, amountMinor }: TrendPoint): string {
    return `${formatMonth(month, 'monthYear')}: ${formatAmount(amountMinor, currency)}`;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(describePoint).join('; ')}>
      <View aria-hidden style={styles.plot}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {amounts.map((amountMinor, index) => (
            <TrendBar
              key={index}
              index={index}
              x={index * columnWidth}
              width={columnWidth - BAR_GAP}
              height={getBarHeight(amountMinor)}
              color={getBarColor(index)}
            />
          ))}
          <AverageLine
            y={PLOT_HEIGHT + 0.5 - getBarHeight(trend.averageMinor)}
            width={width}
            tint={tint}
          />
        </Svg>
        <View style={styles.columns}>
          {points.map(({ month, amountMinor }, index) => (
            <View key={month} style={styles.column}>
              {hasValue(index) && (
                <BarValue
                  amountMinor={amountMinor}
                  currency={currency}
                  barHeight={getBarHeight(amountMinor)}
                />
              )}
              <FittedText
                text={removeMonthSuffix(formatMonth(month, 'narrowMonth'))}
                variant="caption"
                color={index === lastIndex ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1}
                maxWidth={columnWidth}
              />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
