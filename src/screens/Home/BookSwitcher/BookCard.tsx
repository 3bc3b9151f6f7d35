import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { CurrencySymbol } from '../../../components/CurrencySymbol/CurrencySymbol';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import { Icon } from '../../../components/Icon/Icon';
import { TotalText } from '../../../components/TotalText/TotalText';
import { getMonthKey } from '../../../domain/dates';
import type { Book } from '../../../domain/types';
import { useCurrentBook } from '../../../hooks/useBooks';
import { useBookUsage } from '../../../hooks/useBookUsage';
import { useMonthTotals } from '../../../hooks/useMonthTotals';
import { useToday } from '../../../hooks/useToday';
import { useScreenMetrics } from '../../../styles/layout';
import { SYMBOL_DIAMETER, useStyles } from './styles';

const BALANCE_WIDTH_RATIO = 0.33;

/** A balance of this size or more does not fit beside the name. */
const LONG_BALANCE_MINOR = 10 ** 9;

export function BookCard({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, isLargeText, isNarrow } = useScreenMetrics();
  const isCurrent = useCurrentBook().id === book.id;
  const usage = useBookUsage(book.id).data;
  const month = getMonthKey(useToday());
  const { data: totals, isError } = useMonthTotals(book.id, month);
  const isStacked =
    isLargeText ||
    isNarrow ||
    Math.abs(totals?.balanceMinor ?? 0) >= LONG_BALANCE_MINOR;

  const balance = (
    <TotalText
      amountMinor={totals?.balanceMinor}
      currency={book.currency}
      hasError={isError}
      variant="amountLarge"
      maxWidth={isStacked ? 'fill' : width * BALANCE_WIDTH_RATIO}
    />
  );
  return (
    <View style={styles.card}>
      <BookGradient color={book.color} />
      {isCurrent ? (
        <View style={styles.checkCircle}>
          <Icon name="check" color="onPrimary" />
        </View>
      ) : (
        <CurrencySymbol
          code={book.currency}
          diameter={SYMBOL_DIAMETER}
          background="headerControl"
          color="textOnHeader"
        />
      )}
      <View style={styles.texts}>
        <AppText variant="headline" color="textOnHeader" style={styles.name}>
          {book.name}
        </AppText>
        <AppText variant="label" color="textOnHeaderSecondary">
          {book.currency}
          {usage && ` · ${t('common.entryCount', { count: usage.entryCount })}`}
        </AppText>
        {isStacked && balance}
      </View>
      {!isStacked && balance}
    </View>
  );
}
