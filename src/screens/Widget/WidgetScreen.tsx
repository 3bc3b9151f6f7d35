import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { WriteErrorBanner } from '../../components/WriteErrorBanner/WriteErrorBanner';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { styles } from './styles';
import { WidgetAmountsRow } from './WidgetAmountsRow';
import { WidgetBookOptions } from './WidgetBookOptions';
import { WidgetPreview } from './WidgetPreview/WidgetPreview';

export function WidgetScreen(): ReactElement {
  const { t } = useTranslation();
  const { lockEnabled, widgetBookId } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <StackScreen title={t('widget.title')}>
      <WidgetPreview />
      <WriteErrorBanner error={updateSettings.error} style={styles.banner} />
      <WidgetBookOptions
        selectedBookId={widgetBookId}
        onSelect={bookId => updateSettings.mutate({ widgetBookId: bookId })}
      />
      {lockEnabled && (
        <RowGroup title={t('widget.privacy')}>
          <WidgetAmountsRow />
        </RowGroup>
      )}
    </StackScreen>
  );
}
