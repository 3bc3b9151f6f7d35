import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookGradient } from '../../../components/Gradient/BookGradient';
import { Icon } from '../../../components/Icon/Icon';
import { useToday } from '../../../hooks/useToday';
import type { WidgetSnapshot } from '../../../platform/widget';
import { getWidgetMonth } from '../../../services/widget/widgetSnapshot';
import { BalanceColumn } from './BalanceColumn';
import { useStyles } from './styles';
import { TotalCard } from './TotalCard';

export function MediumWidget({
  snapshot,
}: {
  snapshot: WidgetSnapshot;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { income, expense } = getWidgetMonth(snapshot, useToday());
  return (
    <View
      role="group"
      aria-label={t('widget.mediumPreview')}
      style={styles.widget}>
      <BookGradient color={snapshot.color} />
      <BalanceColumn
        snapshot={snapshot}
        corner={
          <View style={styles.addCircle}>
            <Icon name="plus" size={20} color="onPrimary" />
          </View>
        }
      />
      <View style={styles.totals}>
        <TotalCard type="income" label={snapshot.incomeLabel} amount={income} />
        <TotalCard
          type="expense"
          label={snapshot.expenseLabel}
          amount={expense}
        />
      </View>
    </View>
  );
}
