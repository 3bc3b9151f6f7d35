import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { ScalePressable } from '../../components/ScalePressable/ScalePressable';
import { getBudgetStatus, type BudgetProgress } from '../../domain/budgets';
import { useCurrentBook } from '../../hooks/useBooks';
import { useBudgetProgress } from '../../hooks/useBudgets';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { formatRemainingAmount, getBudgetTitle } from './budgetDisplay';
import { ProgressRing } from './ProgressRing';
import { useStyles } from './styles';

interface BudgetProgressPillProps {
  budget: BudgetProgress;
  currency: string;
}

/** The current book's budgets in the selected month. Spans the screen. */
export function BudgetProgressPills(): ReactElement | null {
  const styles = useStyles();
  const book = useCurrentBook();
  const [month] = useSelectedMonth();
  const { data: budgets = [] } = useBudgetProgress(book.id, month);
  if (budgets.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.pillScroller}
      contentContainerStyle={styles.pills}>
      {budgets.map(budget => (
        <BudgetProgressPill
          key={budget.id}
          budget={budget}
          currency={book.currency}
        />
      ))}
    </ScrollView>
  );
}

function BudgetProgressPill({
  budget,
  currency,
}: BudgetProgressPillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const title = getBudgetTitle(t, budget.tagName);
  const remainder = formatRemainingAmount(t, formatter, budget, currency);
  return (
    <ScalePressable
      aria-label={t('budgets.pillLabel', { title, remainder })}
      onPress={() => navigation.navigate('Budgets')}
      style={styles.pill}>
      <ProgressRing budget={budget} />
      <View>
        <AppText variant="labelStrong">{title}</AppText>
        <AppText
          variant="caption"
          color={
            getBudgetStatus(budget) === 'over' ? 'expense' : 'onSurfaceVariant'
          }
          style={styles.pillRemainder}>
          {remainder}
        </AppText>
      </View>
    </ScalePressable>
  );
}
