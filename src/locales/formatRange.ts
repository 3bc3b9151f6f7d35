import { getYear } from '../domain/dates';
import { getPeriodUnit } from '../domain/periods';
import type { DateRange, LocalDate } from '../domain/types';
import type { DateFormatter } from './dateFormatter';

/**
 * Returns "September 2026", "2025" or "Sep 1 – Sep 22". Dates include their
 * year unless both are in the year of `today`.
 */
export function formatRange(
  { formatDate }: DateFormatter,
  range: DateRange,
  today: LocalDate,
): string {
  const unit = getPeriodUnit(range);
  if (unit === 'month') {
    return formatDate(range.startDate, 'monthYear');
  }
  if (unit === 'year') {
    return String(getYear(range.startDate));
  }
  const dates = Array.from(new Set([range.startDate, range.endDate]));
  const isCurrentYear = dates.every(date => getYear(date) === getYear(today));
  return dates
    .map(date => formatDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear'))
    .join(' – ');
}
