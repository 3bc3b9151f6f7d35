import { useTranslation } from 'react-i18next';
import { getYear, shiftDate, toLocalDate } from '../../domain/dates';
import type { LocalDate, Timestamp } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

/** Returns a formatter for "Today, 7:58 AM" and "Oct 20, 8:05 AM". */
export function useFormatBackupTime(): (timestamp: Timestamp) => string {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatter();
  const today = useToday();

  function formatDay(date: LocalDate): string {
    if (date === today) {
      return t('calendar.today');
    }
    if (date === shiftDate(today, -1)) {
      return t('calendar.yesterday');
    }
    const isCurrentYear = getYear(date) === getYear(today);
    return formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear');
  }

  return timestamp =>
    t('backup.dayAndTime', {
      day: formatDay(toLocalDate(new Date(timestamp))),
      time: formatTimestamp(timestamp, 'time'),
    });
}
