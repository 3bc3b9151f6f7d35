import { useTranslation } from 'react-i18next';
import { getYear, shiftDate } from '../domain/dates';
import type { LocalDate } from '../domain/types';
import type { DateStyle } from '../locales/dateFormatter';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/**
 * Returns a formatter for "Today", "Yesterday", or else the date: in
 * `currentYearStyle` within this year, and with its year otherwise.
 */
export function useFormatDay(
  currentYearStyle: DateStyle,
): (date: LocalDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  return date => {
    if (date === today) {
      return t('calendar.today');
    }
    if (date === shiftDate(today, -1)) {
      return t('calendar.yesterday');
    }
    const isCurrentYear = getYear(date) === getYear(today);
    return formatDate(date, isCurrentYear ? currentYearStyle : 'monthDayYear');
  };
}
