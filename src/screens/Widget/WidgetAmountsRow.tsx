import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { styles } from './styles';

export function WidgetAmountsRow(): ReactElement {
  const { t } = useTranslation();
  const { showWidgetAmounts } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SwitchRow
        title={t('widget.showAmounts')}
        subtitle={t('widget.showAmountsHint')}
        leading={<IconCircle icon="eye-outline" tint="cyan" />}
        isOn={showWidgetAmounts}
        onChange={isOn => updateSettings.mutate({ showWidgetAmounts: isOn })}
      />
      <WriteErrorBanner error={updateSettings.error} style={styles.rowBanner} />
    </>
  );
}
