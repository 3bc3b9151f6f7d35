import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoinLogo } from '../../components/Coin/Coin';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { HeaderTitleRow } from '../../components/GradientHeader/HeaderTitleRow';
import { useLedgerCounts } from '../../hooks/useLedgerCounts';
import { useScreenMetrics } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { SettingsTile } from './SettingsTile';
import { useStyles } from './styles';

export function SettingsHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useScreenMetrics();
  const counts = useLedgerCounts().data;
  const summary =
    counts &&
    t('settings.summary', {
      books: t('settings.bookCount', { count: counts.bookCount }),
      entries: t('common.entryCount', { count: counts.entryCount }),
    });
  return (
    <GradientHeader>
      <HeaderTitleRow
        title={t('common.tabs.Settings')}
        subtitle={summary}
        trailing={<CoinLogo diameter={size.minTouchTarget} />}
      />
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
          detail={
            counts && t('settings.budgetCount', { count: counts.budgetCount })
          }
          onPress={() => navigation.navigate('Budgets')}
        />
        <SettingsTile
          icon="repeat"
          tint="blue"
          title={t('settings.recurring')}
          detail={
            counts &&
            t('settings.activeRuleCount', { count: counts.recurringRuleCount })
          }
          onPress={() => navigation.navigate('Recurring')}
        />
      </View>
    </GradientHeader>
  );
}
