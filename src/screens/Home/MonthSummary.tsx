import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText/AmountText';
import { AppText } from '../../components/AppText/AppText';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Transition } from '../../components/Transition/Transition';
import type { Book, MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useMonthChanges } from '../../hooks/useMonthChanges';
import { useMonthTotals } from '../../hooks/useMonthTotals';
import { useScreenMetrics } from '../../styles/layout';
import { useStyles } from './styles';
import { SummaryCard } from './SummaryCard';

interface MonthSummaryProps {
  book: Book;
  month: MonthKey;
}

export function MonthSummary({ book, month }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatSignedAmount } = useFormatter();
  const { isLargeText } = useScreenMetrics();
  const totals = useMonthTotals(book.id, month).data;
  const changes = useMonthChanges(book.id, month).data;
  const title = t('common.monthBalance', {
    month: formatMonth(month, 'month'),
  });
  const balanceText = totals
    ? formatSignedAmount(totals.balanceMinor, book.currency)
    : t('common.loading');

  return (
    <View style={styles.summary}>
      <Transition kind="monthTransition" value={month}>
        <View
          accessible
          aria-label={`${title}, ${balanceText}`}
          style={styles.balance}>
          <AppText variant="label" color="textOnHeaderSecondary">
            {title}
          </AppText>
          <View style={styles.balanceFigure}>
            {totals ? (
              <AmountText
                amountMinor={totals.balanceMinor}
                currency={book.currency}
                variant="display"
                color="textOnHeader"
                maxWidth="fill"
                maxFontSizeMultiplier={1}
              />
            ) : (
              <Skeleton
                width={200}
                height={38}
                color="headerControl"
                style={styles.balanceSkeleton}
              />
            )}
          </View>
        </View>
      </Transition>
      <View style={isLargeText ? styles.cardColumn : styles.cardRow}>
        <SummaryCard
          type="income"
          amountMinor={totals?.incomeMinor}
          currency={book.currency}
          changeRatio={changes?.income}
        />
        <SummaryCard
          type="expense"
          amountMinor={totals?.expenseMinor}
          currency={book.currency}
          changeRatio={changes?.expense}
        />
      </View>
    </View>
  );
}
