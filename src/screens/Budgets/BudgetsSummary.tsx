import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { FittedText } from '../../components/FittedText/FittedText';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import {
  countRemainingDays,
  getBudgetStatus,
  type BudgetProgress,
} from '../../domain/budgets';
import { getMonthKey } from '../../domain/dates';
import type { MonthKey } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { CONTROL_MAX_FONT_SCALE } from '../../styles/layout';
import { typography } from '../../styles/tokens';
import { useStyles } from './styles';

interface BudgetsSummaryProps {
  bookName: string;
  month: MonthKey;
  /** Undefined while loading. */
  budgets: BudgetProgress[] | undefined;
}

export function BudgetsSummary({
  bookName,
  month,
  budgets,
}: BudgetsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={styles.summary}>
      <AppText
        variant="label"
        color="textOnHeaderSecondary"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {month === getMonthKey(today)
          ? t('budgets.daysLeft', {
              book: bookName,
              count: countRemainingDays(today),
            })
          : bookName}
      </AppText>
      {!budgets && (
        <Skeleton
          width="70%"
          height={typography.titleLarge.lineHeight}
          color="headerControl"
        />
      )}
      {budgets && budgets.length > 0 && (
        <FittedText
          variant="titleLarge"
          color="textOnHeader"
          maxWidth="fill"
          text={t('budgets.summary', {
            withinCount: budgets.filter(
              budget => getBudgetStatus(budget) !== 'over',
            ).length,
            totalCount: budgets.length,
          })}
        />
      )}
    </View>
  );
}
