import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { startWidgetSync } from '../services/widget/widgetSync';
import { useFormatter } from './useFormatter';
import { useServiceContext } from './useServiceContext';

export function useWidgetSync(): void {
  const context = useServiceContext();
  const { t } = useTranslation();
  const formatter = useFormatter();
  useEffect(
    () => startWidgetSync(context, t, formatter),
    [context, formatter, t],
  );
}
