import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import {
  getDateInMonth,
  getDayOfMonth,
  getMonthKey,
  parseLocalDate,
  shiftDate,
  shiftMonth,
} from './dates';
import type { Frequency, LocalDate, RecurringRule, Totals } from './types';

type Recurrence = Pick<RecurringRule, 'frequency' | 'anchorDate'>;
export type Schedule = Recurrence &
  Pick<RecurringRule, 'nextDate' | 'lastPostedDate'>;

/** The part of a schedule that the editor shows. */
type ScheduleFields = Pick<Schedule, 'frequency' | 'nextDate'>;

const INTERVALS: Record<Frequency, { unit: 'day' | 'month'; length: number }> =
  {
    daily: { unit: 'day', length: 1 },
    weekly: { unit: 'day', length: 7 },
    biweekly: { unit: 'day', length: 14 },
    monthly: { unit: 'month', length: 1 },
    yearly: { unit: 'month', length: 12 },
  };

/** Shortest interval first. */
export const FREQUENCIES = Object.keys(INTERVALS) as Frequency[];

/** Index 0 is `anchorDate`. A day that a month lacks becomes its last day. */
function getOccurrence(
  { frequency, anchorDate }: Recurrence,
  index: number,
): LocalDate {
  const { unit, length } = INTERVALS[frequency];
  if (unit === 'day') {
    return shiftDate(anchorDate, index * length);
  }
  const month = shiftMonth(getMonthKey(anchorDate), index * length);
  return getDateInMonth(month, getDayOfMonth(anchorDate));
}

/** Returns the index of the first occurrence on or after `date`. */
function findOccurrenceIndex(recurrence: Recurrence, date: LocalDate): number {
  const { unit, length } = INTERVALS[recurrence.frequency];
  const getDifference =
    unit === 'day' ? differenceInCalendarDays : differenceInCalendarMonths;
  const unitCount = getDifference(
    parseLocalDate(date),
    parseLocalDate(recurrence.anchorDate),
  );
  const index = Math.max(Math.floor(unitCount / length), 0);
  return getOccurrence(recurrence, index) < date ? index + 1 : index;
}

/** Returns a schedule whose first posting is on `anchorDate`. */
export function createSchedule(
  frequency: Frequency,
  anchorDate: LocalDate,
): Schedule {
  return { frequency, anchorDate, nextDate: anchorDate, lastPostedDate: null };
}

/** Returns a schedule whose occurrence on `anchorDate` is already posted. */
export function createScheduleAfter(
  frequency: Frequency,
  anchorDate: LocalDate,
): Schedule {
  return recordPosting(createSchedule(frequency, anchorDate), anchorDate);
}

/** Records an entry on `date`, and moves `nextDate` past it. */
export function recordPosting<Rule extends Schedule>(
  rule: Rule,
  date: LocalDate,
): Rule {
  const isLatest = rule.lastPostedDate === null || rule.lastPostedDate < date;
  return advanceSchedule(
    isLatest ? { ...rule, lastPostedDate: date } : rule,
    date,
  );
}

/** Starts `schedule` after the last entry that `previousSchedule` posted. */
export function skipPostedDates(
  schedule: Schedule,
  previousSchedule: Schedule,
): Schedule {
  const date =
    previousSchedule.lastPostedDate ?? findPreviousOccurrence(previousSchedule);
  return date === null ? schedule : recordPosting(schedule, date);
}

/** Substitutes for `lastPostedDate`, which a restored backup may omit. */
function findPreviousOccurrence(schedule: Schedule): LocalDate | null {
  const nextIndex = findOccurrenceIndex(schedule, schedule.nextDate);
  return nextIndex === 0 ? null : getOccurrence(schedule, nextIndex - 1);
}

/** Moves `nextDate` past `endDate`. It never moves backward. */
function advanceSchedule<Rule extends Schedule>(
  rule: Rule,
  endDate: LocalDate,
): Rule {
  if (rule.nextDate > endDate) {
    return rule;
  }
  const index = findOccurrenceIndex(rule, shiftDate(endDate, 1));
  return { ...rule, nextDate: getOccurrence(rule, index) };
}

/** Moves `nextDate` to the first occurrence on or after `today`. */
export function skipPastOccurrences<Rule extends Schedule>(
  rule: Rule,
  today: LocalDate,
): Rule {
  return advanceSchedule(rule, shiftDate(today, -1));
}

/** Lists the occurrences from `nextDate` through `endDate`. */
export function listOccurrences(
  schedule: Schedule,
  endDate: LocalDate,
): LocalDate[] {
  const dates: LocalDate[] = [];
  let cursor = schedule;
  while (cursor.nextDate <= endDate) {
    dates.push(cursor.nextDate);
    cursor = advanceSchedule(cursor, cursor.nextDate);
  }
  return dates;
}

/** Sums what the active `rules` have yet to post through `endDate`. */
export function getUpcomingTotals(
  rules: RecurringRule[],
  endDate: LocalDate,
): Totals {
  const sums = { income: 0, expense: 0 };
  for (const rule of rules.filter(({ isPaused }) => !isPaused)) {
    sums[rule.type] += rule.amountMinor * listOccurrences(rule, endDate).length;
  }
  return {
    incomeMinor: sums.income,
    expenseMinor: sums.expense,
    balanceMinor: sums.income - sums.expense,
  };
}

/**
 * Applies the user's change from `initialFields` to `editedFields`.
 * `storedSchedule` is ahead of `initialFields` when an entry was posted while
 * the editor was open. The result starts after the last posted occurrence.
 */
export function applyScheduleEdit(
  storedSchedule: Schedule,
  initialFields: ScheduleFields,
  editedFields: ScheduleFields,
): Schedule {
  const { frequency, nextDate } = editedFields;
  if (
    frequency === initialFields.frequency &&
    nextDate === initialFields.nextDate
  ) {
    return storedSchedule;
  }
  const isEditedOccurrencePosted =
    initialFields.nextDate < storedSchedule.nextDate &&
    nextDate < storedSchedule.nextDate;
  const schedule = isEditedOccurrencePosted
    ? createScheduleAfter(frequency, nextDate)
    : createSchedule(frequency, nextDate);
  return skipPostedDates(schedule, storedSchedule);
}
