import { countDaysInMonth, getDayOfMonth, getMonthKey } from './dates';
import type { Budget, Entry, LocalDate, MonthKey } from './types';

/** A budget with its spending in one month. */
export interface BudgetProgress extends Budget {
  spentMinor: number;
}

export type Spending = Pick<BudgetProgress, 'tagName' | 'spentMinor'>;

type BudgetStatus = 'onTrack' | 'almostSpent' | 'over';

const ALMOST_SPENT_PERCENT = 80;

export function getBudgetStatus({
  spentMinor,
  limitMinor,
}: BudgetProgress): BudgetStatus {
  if (spentMinor > limitMinor) {
    return 'over';
  }
  return spentMinor * 100 >= limitMinor * ALMOST_SPENT_PERCENT
    ? 'almostSpent'
    : 'onTrack';
}

/** Negative when `budget` is over its limit. */
export function getRemainingAmount(budget: BudgetProgress): number {
  return budget.limitMinor - budget.spentMinor;
}

/** Returns the spent share of the limit, clamped to 1. */
export function getSpentFraction(budget: BudgetProgress): number {
  return Math.min(budget.spentMinor / budget.limitMinor, 1);
}

/** Orders the whole-book budget first, then the largest spent share first. */
export function compareBudgets(
  first: BudgetProgress,
  second: BudgetProgress,
): number {
  return (
    Number(second.tagName === null) - Number(first.tagName === null) ||
    second.spentMinor / second.limitMinor - first.spentMinor / first.limitMinor
  );
}

export function getSpentAmount(
  spending: Spending[],
  tagName: Budget['tagName'],
): number {
  return spending.find(row => row.tagName === tagName)?.spentMinor ?? 0;
}

/** Counts the days from `today` to the end of its month, both inclusive. */
export function countRemainingDays(today: LocalDate): number {
  return countDaysInMonth(getMonthKey(today)) - getDayOfMonth(today) + 1;
}

/** Rounds down, so that spending this every day stays within the limit. */
export function getRemainingAmountPerDay(
  budget: BudgetProgress,
  today: LocalDate,
): number {
  return Math.floor(getRemainingAmount(budget) / countRemainingDays(today));
}

/** Returns the amount that `entry` adds to `budget` in `month`. */
export function getBudgetedAmount(
  entry: Pick<Entry, 'bookId' | 'type' | 'amountMinor' | 'date' | 'tagNames'>,
  budget: Budget,
  month: MonthKey,
): number {
  const isCounted =
    entry.type === 'expense' &&
    entry.bookId === budget.bookId &&
    getMonthKey(entry.date) === month &&
    (budget.tagName === null || entry.tagNames.includes(budget.tagName));
  return isCounted ? entry.amountMinor : 0;
}
