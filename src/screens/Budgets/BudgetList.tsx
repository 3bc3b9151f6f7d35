import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Transition } from '../../components/Transition/Transition';
import type { BudgetProgress } from '../../domain/budgets';
import {
  countDaysInMonth,
  getDayOfMonth,
  getMonthKey,
} from '../../domain/dates';
import type { Budget, MonthKey } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { BudgetCard } from './BudgetCard';
import { useStyles } from './styles';

interface BudgetListProps {
  budgets: BudgetProgress[];
  currency: string;
  month: MonthKey;
  onSelect: (budget: Budget) => void;
}

export function BudgetList({
  budgets,
  currency,
  month,
  onSelect,
}: BudgetListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  return (
    <Transition kind="monthTransition" value={month} style={styles.list}>
      {budgets.map(budget => (
        <BudgetCard
          key={budget.id}
          budget={budget}
          currency={currency}
          month={month}
          onPress={() => onSelect(budget)}
        />
      ))}
      {month === getMonthKey(today) && (
        <View style={styles.legend}>
          <View style={styles.marker} />
          <AppText variant="footnote" color="onSurfaceVariant">
            {t('budgets.todayLegend', {
              day: getDayOfMonth(today),
              dayCount: countDaysInMonth(month),
            })}
          </AppText>
        </View>
      )}
    </Transition>
  );
}
