import {
  ALL_TIME,
  getDateInMonth,
  getDayOfMonth,
  getMonthKey,
  getMonthRange,
  getYear,
  getYearRange,
  isSameRange,
  shiftMonth,
} from './dates';
import type { DateRange, LocalDate, MonthKey } from './types';

export type PeriodUnit = 'month' | 'year' | 'allTime';

interface ComparisonRanges {
  current: DateRange;
  previous: DateRange;
}

/** Returns the period of length `unit` that contains `month`. */
export function getPeriodRange(unit: PeriodUnit, month: MonthKey): DateRange {
  switch (unit) {
    case 'month':
      return getMonthRange(month);
    case 'year':
      return getYearRange(getYear(month));
    case 'allTime':
      return ALL_TIME;
  }
}

/**
 * Returns the period that contains `month` and the period before it. While the
 * period is in progress, both ranges end on the day that matches `today`.
 */
export function getComparisonRanges(
  unit: Exclude<PeriodUnit, 'allTime'>,
  month: MonthKey,
  today: LocalDate,
): ComparisonRanges {
  const monthOffset = unit === 'month' ? -1 : -12;
  const current = getPeriodRange(unit, month);
  const previous = getPeriodRange(unit, shiftMonth(month, monthOffset));
  if (today < current.startDate || today >= current.endDate) {
    return { current, previous };
  }
  const previousEndDate = getDateInMonth(
    shiftMonth(getMonthKey(today), monthOffset),
    getDayOfMonth(today),
  );
  return {
    current: { ...current, endDate: today },
    previous: { ...previous, endDate: previousEndDate },
  };
}

/** Returns the unit when `range` is exactly one period, otherwise null. */
export function getPeriodUnit(range: DateRange): PeriodUnit | null {
  const units: PeriodUnit[] = ['allTime', 'month', 'year'];
  const month = getMonthKey(range.startDate);
  return (
    units.find(unit => isSameRange(range, getPeriodRange(unit, month))) ?? null
  );
}

/** Sets one end of `range`. The other end follows when they would cross. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: LocalDate,
): DateRange {
  const newRange = { ...range, [bound]: date };
  return newRange.startDate <= newRange.endDate
    ? newRange
    : { startDate: date, endDate: date };
}
