import { getMonthKey, shiftMonth } from './dates';
import { hasBothTypes, type SearchCriteria } from './search';
import { normalizeTagName } from './tags';
import type { EntryType, LocalDate, MonthKey, Totals } from './types';

export interface TagCount {
  /** Null for the entries without a tag. */
  tagName: string | null;
  entryCount: number;
}

export interface MonthTotals extends Totals {
  month: MonthKey;
}

export interface TrendPoint {
  month: MonthKey;
  /** Positive for both entry types. */
  amountMinor: number;
}

export interface Trend {
  type: EntryType;
  /** True when the months also hold entries of the other type. */
  hasBothTypes: boolean;
  points: TrendPoint[];
  totalMinor: number;
  averageMinor: number;
}

export interface RelatedTag {
  tagName: string;
  /** The fraction of the matching entries that have this tag. */
  share: number;
}

export interface TagInsights {
  tagName: string;
  trend: Trend;
  relatedTags: RelatedTag[];
}

const TREND_MONTH_COUNT = 12;

/** Returns the only tag or, without tags, the only word of a one-book search. */
export function getInsightTagName(criteria: SearchCriteria): string | null {
  const { bookId, tagNames, words } = criteria;
  const names = tagNames.length > 0 ? tagNames : words.map(normalizeTagName);
  return bookId !== null && names.length === 1 ? names[0] : null;
}

/**
 * Returns the last twelve months, oldest first. When `newestDate` precedes
 * them, it returns the twelve months that end with that date.
 */
export function listTrendMonths(
  today: LocalDate,
  newestDate: LocalDate,
): MonthKey[] {
  const recentMonths = listMonthsEndingAt(today);
  return getMonthKey(newestDate) < recentMonths[0]
    ? listMonthsEndingAt(newestDate)
    : recentMonths;
}

/** Plots the type with the larger total; a month without entries is zero. */
export function buildTrend(months: MonthKey[], totals: MonthTotals[]): Trend {
  const incomeMinor = totals.reduce((sum, row) => sum + row.incomeMinor, 0);
  const expenseMinor = totals.reduce((sum, row) => sum + row.expenseMinor, 0);
  const type = incomeMinor > expenseMinor ? 'income' : 'expense';
  const totalMinor = Math.max(incomeMinor, expenseMinor);
  return {
    type,
    hasBothTypes: hasBothTypes({ incomeMinor, expenseMinor }),
    points: months.map(month => ({
      month,
      amountMinor:
        totals.find(row => row.month === month)?.[`${type}Minor`] ?? 0,
    })),
    totalMinor,
    averageMinor: Math.round(totalMinor / months.length),
  };
}

function listMonthsEndingAt(date: LocalDate): MonthKey[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    shiftMonth(getMonthKey(date), index + 1 - TREND_MONTH_COUNT),
  );
}
