import { countDaysInMonth, getDateInMonth, parseLocalDate } from './dates';
import type { LocalDate, MonthKey } from './types';

const DAYS_PER_WEEK = 7;

/**
 * Returns the rows of a month grid, with null for a cell outside `month`.
 * `firstDayOfWeek` is 0 for Sunday.
 */
export function getMonthWeeks(
  month: MonthKey,
  firstDayOfWeek: number,
): (LocalDate | null)[][] {
  const dayCount = countDaysInMonth(month);
  const firstWeekday = parseLocalDate(`${month}-01`).getDay();
  const leadingCellCount =
    (firstWeekday - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const day =
        weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? getDateInMonth(month, day) : null;
    }),
  );
}
