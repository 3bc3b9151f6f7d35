import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { TotalText } from '../../components/TotalText/TotalText';
import { Transition } from '../../components/Transition/Transition';
import type { Book, MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMonthChanges } from '../../hooks/useMonthChanges';
import { useMonthTotals } from '../../hooks/useMonthTotals';
import { useScreenMetrics } from '../../styles/layout';
import { useStyles } from './styles';
import { SummaryCard } from './SummaryCard';
import { useTotalLabel } from './useTotalLabel';

interface MonthSummaryProps {
  book: Book;
  month: MonthKey;
}

export function MonthSummary({ book, month }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth } = useFormatter();
  const { isLargeText } = useScreenMetrics();
  const { data: totals, isError } = useMonthTotals(book.id, month);
  const changes = useMonthChanges(book.id, month).data;
  const title = t('common.monthBalance', {
    month: formatMonth(month, 'month'),
  });
  const balanceLabel = useTotalLabel(
    totals?.balanceMinor,
    book.currency,
    isError,
  );

  return (
    <View style={styles.summary}>
      <Transition kind="monthTransition" value={month}>
        <View
          accessible
          aria-label={`${title}, ${balanceLabel}`}
          style={styles.balance}>
          <AppText variant="label" color="textOnHeaderSecondary">
            {title}
          </AppText>
          <TotalText
            amountMinor={totals?.balanceMinor}
            currency={book.currency}
            hasError={isError}
            variant="display"
            maxWidth="fill"
            maxFontSizeMultiplier={1}
          />
        </View>
      </Transition>
      <View style={isLargeText ? styles.cardColumn : styles.cardRow}>
        <SummaryCard
          type="income"
          amountMinor={totals?.incomeMinor}
          currency={book.currency}
          hasError={isError}
          changeRatio={changes?.income}
        />
        <SummaryCard
          type="expense"
          amountMinor={totals?.expenseMinor}
          currency={book.currency}
          hasError={isError}
          changeRatio={changes?.expense}
        />
      </View>
    </View>
  );
}
