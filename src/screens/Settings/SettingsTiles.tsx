import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonthKey } from '../../domain/dates';
import { useCurrentBook } from '../../hooks/useBooks';
import { useBudgetProgress } from '../../hooks/useBudgets';
import { useLedgerCounts } from '../../hooks/useLedgerCounts';
import { useRecurringRules } from '../../hooks/useRecurringRules';
import { useToday } from '../../hooks/useToday';
import { useScreenMetrics } from '../../styles/layout';
import { SettingsTile } from './SettingsTile';
import { useStyles } from './styles';

/** Budgets and rules are counted for the current book, as their screens list them. */
export function SettingsTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useScreenMetrics();
  const bookId = useCurrentBook().id;
  const counts = useLedgerCounts().data;
  const budgets = useBudgetProgress(bookId, getMonthKey(useToday())).data;
  const activeRules = useRecurringRules(bookId).data?.filter(
    rule => !rule.isPaused,
  );
  return (
    <View style={[styles.tiles, isLargeText && styles.stackedTiles]}>
      <SettingsTile
        icon="pound"
        tint="violet"
        title={t('settings.tagManager')}
        detail={counts && t('settings.tagCount', { count: counts.tagCount })}
        onPress={() => navigation.navigate('TagManager')}
      />
      <SettingsTile
        icon="chart-donut"
        tint="pink"
        title={t('settings.budgets')}
        detail={budgets && t('settings.budgetCount', { count: budgets.length })}
        onPress={() => navigation.navigate('Budgets')}
      />
      <SettingsTile
        icon="repeat"
        tint="blue"
        title={t('settings.recurring')}
        detail={
          activeRules &&
          t('settings.activeRuleCount', { count: activeRules.length })
        }
        onPress={() => navigation.navigate('Recurring')}
      />
    </View>
  );
}
