import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import type { DateRange, LocalDate, MonthKey } from './types';

/** Contains every valid date. */
export const ALL_TIME: DateRange = {
  startDate: '1000-01-01',
  endDate: '9999-12-31',
};

const LOCAL_DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `date`; some time zones skip midnight for DST. */
export function parseLocalDate(date: LocalDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isValidLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) {
    return false;
  }
  const day = getDayOfMonth(text);
  return day <= 28 || day <= countDaysInMonth(getMonthKey(text));
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: LocalDate | MonthKey): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function countDaysInMonth(month: MonthKey): number {
  return getDaysInMonth(parseLocalDate(`${month}-01`));
}

/** Returns `day` of `month`, clamped to the last day of `month`. */
export function getDateInMonth(month: MonthKey, day: number): LocalDate {
  const clampedDay = Math.min(day, countDaysInMonth(month));
  return `${month}-${String(clampedDay).padStart(2, '0')}`;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const firstDay = parseLocalDate(`${month}-01`);
  return getMonthKey(toLocalDate(addMonths(firstDay, monthCount)));
}

export function getMonthRange(month: MonthKey): DateRange {
  return { startDate: `${month}-01`, endDate: getDateInMonth(month, 31) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return (
    first.startDate === second.startDate && first.endDate === second.endDate
  );
}
