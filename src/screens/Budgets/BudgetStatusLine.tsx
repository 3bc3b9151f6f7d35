import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import {
  getBudgetStatus,
  getRemainingAmountPerDay,
  type BudgetProgress,
} from '../../domain/budgets';
import { getMonthKey, shiftMonth } from '../../domain/dates';
import type { MonthKey } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStyles } from './styles';

interface BudgetStatusLineProps {
  budget: BudgetProgress;
  currency: string;
  month: MonthKey;
}

const STATUS_BADGES = {
  onTrack: { tint: 'green', icon: 'check' },
  almostSpent: { tint: 'amber', icon: 'alert' },
  over: { tint: 'red', icon: 'alert-circle' },
  withinLimit: { tint: 'green', icon: 'check' },
} as const;

export function BudgetStatusLine({
  budget,
  currency,
  month,
}: BudgetStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatMonth } = useFormatter();
  const today = useToday();
  const currentMonth = getMonthKey(today);
  const status = getBudgetStatus(budget);
  const badgeName =
    month < currentMonth && status !== 'over' ? 'withinLimit' : status;
  const amountPerDay = formatAmount(
    getRemainingAmountPerDay(budget, today),
    currency,
  );

  return (
    <View style={styles.statusLine}>
      <Badge
        {...STATUS_BADGES[badgeName]}
        label={t(`budgets.statuses.${badgeName}`)}
      />
      {month === currentMonth && (
        <AppText variant="footnote" color="onSurfaceVariant">
          {status === 'over' ? (
            t('budgets.resetDate', {
              date: formatMonth(shiftMonth(month, 1), 'monthDay'),
            })
          ) : (
            <Trans
              i18nKey="budgets.leftPerDay"
              values={{ amount: amountPerDay }}
              components={{ amount: <AppText variant="labelStrong" /> }}
            />
          )}
        </AppText>
      )}
    </View>
  );
}
