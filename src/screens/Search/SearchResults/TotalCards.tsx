import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { hasBothTypes, type CurrencyTotals } from '../../../domain/search';
import { useScreenMetrics } from '../../../styles/layout';
import { size } from '../../../styles/tokens';
import { TOTAL_CARD_GAP, useStyles } from './styles';
import { TotalCard } from './TotalCard';

const MAX_VISIBLE_CARD_COUNT = 3;

/** One card per currency. The row scrolls when the cards do not fit. */
export function TotalCards({
  totals,
}: {
  totals: CurrencyTotals[];
}): ReactElement {
  const styles = useStyles();
  const rowWidth = useScreenMetrics().width - 2 * size.screenMargin;
  const visibleCount = Math.min(totals.length, MAX_VISIBLE_CARD_COUNT);
  const minWidth = (rowWidth + TOTAL_CARD_GAP) / visibleCount - TOTAL_CARD_GAP;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.totalRow}
      contentContainerStyle={styles.totalCards}>
      {totals.map(currencyTotals => (
        <TotalCard
          key={currencyTotals.currency}
          totals={currencyTotals}
          hasTypeTotals={totals.some(hasBothTypes)}
          minWidth={minWidth}
          maxWidth={rowWidth}
        />
      ))}
    </ScrollView>
  );
}
