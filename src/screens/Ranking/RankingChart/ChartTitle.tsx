import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import type { RankingComparison } from '../../../domain/ranking';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { formatRange } from '../../../locales/formatRange';
import { useStyles } from './styles';

interface ChartTitleProps {
  comparison: RankingComparison | null;
}

export function ChartTitle({ comparison }: ChartTitleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="bodyStrong">
        {comparison
          ? t(`ranking.comparisonTitle.${comparison.unit}`)
          : t('ranking.chartTitle')}
      </AppText>
      {comparison && (
        <View style={styles.legend}>
          <View style={styles.legendLine} />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.legendText}>
            {formatRange(formatter, comparison.range, today)}
          </AppText>
        </View>
      )}
    </View>
  );
}
