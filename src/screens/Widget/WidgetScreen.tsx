import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { styles } from './styles';
import { WidgetBookOptions } from './WidgetBookOptions';
import { WidgetPreview } from './WidgetPreview/WidgetPreview';

export function WidgetScreen(): ReactElement {
  const { t } = useTranslation();
  const { lockEnabled, showWidgetAmounts, widgetBookId } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <StackScreen title={t('widget.title')}>
      <WidgetPreview />
      <WriteErrorBanner error={updateSettings.error} style={styles.banner} />
      <SectionHeader title={t('settings.widgetBook')} />
      <WidgetBookOptions
        selectedBookId={widgetBookId}
        onSelect={bookId => updateSettings.mutate({ widgetBookId: bookId })}
      />
      {lockEnabled && (
        <>
          <SectionHeader title={t('widget.privacy')} />
          <Card>
            <SwitchRow
              title={t('widget.showAmounts')}
              subtitle={t('widget.showAmountsHint')}
              leading={<IconCircle icon="eye-outline" tint="indigo" />}
              isOn={showWidgetAmounts}
              onChange={isOn =>
                updateSettings.mutate({ showWidgetAmounts: isOn })
              }
            />
          </Card>
        </>
      )}
    </StackScreen>
  );
}
