import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/dates';
import type { Timestamp } from '../../domain/types';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns a formatter for "Today, 7:58 AM" and "Oct 20, 8:05 AM". */
export function useFormatBackupTime(): (timestamp: Timestamp) => string {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const formatDay = useFormatDay('monthDay');
  return timestamp =>
    t('backup.dayAndTime', {
      day: formatDay(toLocalDate(new Date(timestamp))),
      time: formatTimestamp(timestamp, 'time'),
    });
}
