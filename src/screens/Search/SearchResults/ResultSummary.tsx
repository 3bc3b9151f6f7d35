import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FittedText } from '../../../components/FittedText/FittedText';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { hasBothTypes, type SearchCriteria } from '../../../domain/search';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SearchSummary } from '../../../services/searchSummary';
import { useScreenMetrics } from '../../../styles/layout';
import { size } from '../../../styles/tokens';
import { InsightsCard } from '../InsightsCard/InsightsCard';
import { useStyles } from './styles';
import { TotalCards } from './TotalCards';

interface ResultSummaryProps {
  criteria: SearchCriteria;
  summary: SearchSummary;
}

export function ResultSummary({
  criteria,
  summary,
}: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSignedAmount } = useFormatter();
  const { width } = useScreenMetrics();
  const { entryCount, totals, insights } = summary;
  const [firstTotals] = totals;
  const tagCount = criteria.tagNames.length;
  const bookCount = totals.reduce((sum, row) => sum + row.bookCount, 0);
  const countText = t('common.entryCount', { count: entryCount });
  const details = [
    tagCount === 2 && t('search.withBothTags'),
    tagCount > 2 && t('search.withAllTags', { tagCount }),
    criteria.bookId === null && t('search.inBooks', { count: bookCount }),
  ].filter(Boolean);
  const hasInlineTotal = insights !== null && !hasBothTypes(firstTotals);
  useAnnouncement(countText);

  return (
    <View style={styles.summary}>
      <SectionHeader
        title={countText}
        detail={details.join(', ')}
        trailing={
          hasInlineTotal && (
            <FittedText
              text={t('search.total', {
                amount: formatSignedAmount(
                  firstTotals.balanceMinor,
                  firstTotals.currency,
                ),
              })}
              variant="bodyStrong"
              maxWidth={width - 4 * size.screenMargin}
            />
          )
        }
      />
      <View style={styles.cards}>
        {!hasInlineTotal && <TotalCards totals={totals} />}
        {insights && (
          <InsightsCard insights={insights} currency={firstTotals.currency} />
        )}
      </View>
    </View>
  );
}
