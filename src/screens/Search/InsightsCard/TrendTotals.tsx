import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { AmountText } from '../../../components/AmountText/AmountText';
import { AppText } from '../../../components/AppText/AppText';
import { getMonthKey } from '../../../domain/dates';
import { getSignedAmount } from '../../../domain/money';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { useScreenMetrics } from '../../../styles/layout';
import { styles } from './styles';
import { AverageLine, type TrendProps } from './TrendChart';

const LEGEND_WIDTH = 18;

export function TrendTotals({
  trend,
  currency,
  tint,
  width,
}: TrendProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { isLargeText } = useScreenMetrics();
  const currentMonth = getMonthKey(useToday());
  const lastMonth = trend.points[trend.points.length - 1].month;
  const periodText =
    lastMonth === currentMonth
      ? t('search.lastTwelveMonths')
      : t('search.twelveMonthsTo', {
          month: formatMonth(lastMonth, 'monthYear'),
        });
  return (
    <View style={styles.totals}>
      <View style={styles.total}>
        <AppText variant="label" color="onSurfaceVariant">
          {trend.hasBothTypes
            ? `${periodText} · ${t(`common.totals.${trend.type}`)}`
            : periodText}
        </AppText>
        <AmountText
          amountMinor={getSignedAmount(trend.type, trend.totalMinor)}
          currency={currency}
          variant="titleLarge"
          maxWidth={width}
        />
      </View>
      <View style={[styles.total, !isLargeText && styles.average]}>
        <View style={styles.legend}>
          <Svg aria-hidden width={LEGEND_WIDTH} height={2}>
            <AverageLine y={1} width={LEGEND_WIDTH} tint={tint} />
          </Svg>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            style={styles.legendText}>
            {t('search.monthlyAverage')}
          </AppText>
        </View>
        <AmountText
          amountMinor={getSignedAmount(trend.type, trend.averageMinor)}
          currency={currency}
          variant="headline"
          maxWidth={width}
        />
      </View>
    </View>
  );
}
