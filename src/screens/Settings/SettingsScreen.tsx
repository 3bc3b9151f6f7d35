import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { CoinLogo } from '../../components/Coin/Coin';
import { CollapsingHeader } from '../../components/CollapsingHeader/CollapsingHeader';
import { HeaderTitleRow } from '../../components/GradientHeader/HeaderTitleRow';
import { useLedgerCounts } from '../../hooks/useLedgerCounts';
import { useScreenMetrics, useTabBarLayout } from '../../styles/layout';
import { size } from '../../styles/tokens';
import { DataSection } from './DataSection';
import { GeneralSection } from './GeneralSection';
import { SecuritySection } from './SecuritySection';
import { SettingsTiles } from './SettingsTiles';
import { TILES_HEIGHT, useStyles } from './styles';

function useLedgerSummary(): string {
  const { t } = useTranslation();
  const { isNarrow, fontScale } = useScreenMetrics();
  const { data } = useLedgerCounts();
  if (!data) {
    return t('common.loading');
  }
  const counts = [
    t('settings.bookCount', { count: data.bookCount }),
    t('common.entryCount', { count: data.entryCount }),
  ].join(' · ');
  return isNarrow || fontScale > 1 ? counts : t('settings.summary', { counts });
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listBottomPadding } = useTabBarLayout();
  const { height } = useScreenMetrics();
  const summary = useLedgerSummary();
  return (
    <CollapsingHeader
      titleRow={
        <HeaderTitleRow
          title={t('common.tabs.Settings')}
          subtitle={summary}
          trailing={<CoinLogo diameter={size.minTouchTarget} />}
        />
      }
      collapsedTitle={t('common.tabs.Settings')}
      content={<SettingsTiles />}
      estimatedContentHeight={TILES_HEIGHT}>
      {({ onScroll, expandedHeight, collapsedHeight }) => (
        <Animated.ScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={[
            styles.sections,
            { paddingTop: expandedHeight, paddingBottom: listBottomPadding },
            // Lets the header collapse fully on a tall screen.
            { minHeight: height + expandedHeight - collapsedHeight },
          ]}>
          <SecuritySection />
          <DataSection />
          <GeneralSection />
        </Animated.ScrollView>
      )}
    </CollapsingHeader>
  );
}
