import type { SqlReader } from '../database/database';
import { getTagRanking } from '../database/ranking';
import { getTotals } from '../database/totals';
import { getMonthKey } from '../domain/dates';
import {
  getComparisonRanges,
  getPeriodRange,
  type PeriodUnit,
} from '../domain/periods';
import type { RankingComparison, RankingReport } from '../domain/ranking';
import type {
  DateRange,
  EntryType,
  LocalDate,
  MonthKey,
} from '../domain/types';

export interface RankingQuery {
  bookId: string;
  type: EntryType;
  unit: PeriodUnit;
  /** Any month of the ranked period. */
  month: MonthKey;
  today: LocalDate;
}

export async function getRankingReport(
  reader: SqlReader,
  query: RankingQuery,
): Promise<RankingReport> {
  const range = getPeriodRange(query.unit, query.month);
  const totalMinor = await getTypeTotal(reader, query, range);
  return {
    totalMinor,
    tagTotals: await getTagRanking(reader, query.bookId, range, query.type),
    comparison: await getComparison(reader, query, totalMinor),
  };
}

/**
 * A period in progress is compared with the same days of the previous one,
 * unless `totalMinor` includes entries dated after today.
 */
async function getComparison(
  reader: SqlReader,
  query: RankingQuery,
  totalMinor: number,
): Promise<RankingComparison | null> {
  const { bookId, type, unit, month, today } = query;
  if (unit === 'allTime') {
    return null;
  }
  const { current, previous } = getComparisonRanges(unit, month, today);
  const hasFutureEntries =
    totalMinor > (await getTypeTotal(reader, query, current));
  const range = hasFutureEntries
    ? getPeriodRange(unit, getMonthKey(previous.startDate))
    : previous;
  const tagTotals = await getTagRanking(reader, bookId, range, type);
  return tagTotals.length > 0 ? { unit, range, tagTotals } : null;
}

async function getTypeTotal(
  reader: SqlReader,
  { bookId, type }: RankingQuery,
  range: DateRange,
): Promise<number> {
  const totals = await getTotals(reader, bookId, range);
  return type === 'expense' ? totals.expenseMinor : totals.incomeMinor;
}
