import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { TotalText } from '../../components/TotalText/TotalText';
import { getMonthKey, getMonthRange } from '../../domain/dates';
import { getUpcomingTotals } from '../../domain/recurrence';
import type { Book, RecurringRule } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { useStyles } from './styles';

interface UpcomingSummaryProps {
  /** Undefined while loading. */
  rules: RecurringRule[] | undefined;
  book: Book;
}

const LABEL_PROPS = {
  variant: 'label',
  color: 'textOnHeaderSecondary',
  maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
} as const;

export function UpcomingSummary({
  rules,
  book: { name, currency },
}: UpcomingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatMonth } = useFormatter();
  const month = getMonthKey(useToday());
  const totals =
    rules && getUpcomingTotals(rules, getMonthRange(month).endDate);
  return (
    <View accessible style={styles.summary}>
      <AppText {...LABEL_PROPS}>
        {t('recurring.upcoming', {
          book: name,
          month: formatMonth(month, 'month'),
        })}
      </AppText>
      <TotalText
        amountMinor={totals?.balanceMinor}
        currency={currency}
        hasError={false}
        variant="display"
        maxWidth="fill"
      />
      {totals && totals.incomeMinor > 0 && totals.expenseMinor > 0 && (
        <AppText {...LABEL_PROPS}>
          {t('recurring.upcomingByType', {
            income: formatAmount(totals.incomeMinor, currency),
            expense: formatAmount(totals.expenseMinor, currency),
          })}
        </AppText>
      )}
    </View>
  );
}
