import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { WidgetSnapshot } from '../platform/widget';
import { buildWidgetSnapshot } from '../services/widget/widgetSnapshot';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFormatter } from './useFormatter';
import { useServiceContext } from './useServiceContext';

export function useWidgetSnapshot(): UseQueryResult<WidgetSnapshot> {
  const context = useServiceContext();
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useDatabaseQuery(['widgetSnapshot'], () =>
    buildWidgetSnapshot(context, t, formatter),
  );
}
