import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { Card } from '../../../components/Card/Card';
import { FittedText } from '../../../components/FittedText/FittedText';
import {
  getAxisMaxMinor,
  getChartBars,
  type ChartBar,
  type RankingReport,
} from '../../../domain/ranking';
import type { EntryType } from '../../../domain/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { getTagLabel } from '../../../locales/tagLabel';
import {
  CONTROL_MAX_FONT_SCALE,
  useScreenMetrics,
} from '../../../styles/layout';
import { estimateTextWidth } from '../../../styles/textWidth';
import { size, spacing, typography } from '../../../styles/tokens';
import { AxisLabels } from './AxisLabels';
import { BarPlot } from './BarPlot';
import { ChartTitle } from './ChartTitle';
import { describeChange } from './describeChange';
import { CHANGE_WIDTH, useStyles } from './styles';

interface RankingChartProps {
  report: RankingReport;
  currency: string;
  type: EntryType;
}

const MIN_LABEL_WIDTH = 80;
const MAX_LABEL_RATIO = 0.4;

export function RankingChart({
  report,
  currency,
  type,
}: RankingChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { width } = useScreenMetrics();
  const { comparison } = report;
  const bars = getChartBars(report);
  const axisMaxMinor = getAxisMaxMinor(bars, currency);
  const contentWidth = width - 2 * (size.screenMargin + spacing.lg);
  const labelWidths = bars.map(bar =>
    estimateTextWidth(getTagLabel(t, bar.tagName), typography.label.fontSize),
  );
  const labelWidth = Math.min(
    Math.max(MIN_LABEL_WIDTH, ...labelWidths) + spacing.xs,
    contentWidth * MAX_LABEL_RATIO,
  );
  const plotWidth =
    contentWidth - labelWidth - (comparison ? CHANGE_WIDTH : spacing.xxl);

  function describeBar(bar: ChartBar): string {
    const values = {
      tag: getTagLabel(t, bar.tagName),
      amount: formatter.formatAmount(bar.totalMinor, currency),
      previousAmount: formatter.formatAmount(bar.previousMinor, currency),
    };
    return comparison
      ? t('ranking.comparedBarDescription', values)
      : t('ranking.barDescription', values);
  }

  function renderChange(bar: ChartBar): ReactElement {
    return (
      <FittedText
        {...describeChange(t, formatter, bar, type)}
        variant="captionStrong"
        maxWidth={CHANGE_WIDTH}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <ChartTitle comparison={comparison} />
      <View accessible role="img" aria-label={bars.map(describeBar).join('; ')}>
        <View aria-hidden>
          <View style={[styles.plot, { left: labelWidth }]}>
            <BarPlot
              bars={bars}
              axisMaxMinor={axisMaxMinor}
              width={plotWidth}
            />
          </View>
          {bars.map((bar, index) => (
            <View key={index} style={styles.labelRow}>
              <AppText
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                style={[styles.label, { width: labelWidth }]}>
                {getTagLabel(t, bar.tagName)}
              </AppText>
              {comparison && renderChange(bar)}
            </View>
          ))}

          <AxisLabels
            axisMaxMinor={axisMaxMinor}
            currency={currency}
            plotLeft={labelWidth}
            plotWidth={plotWidth}
          />
        </View>
      </View>
    </Card>
  );
}
