import { getChangeRatio } from '../domain/money';
import { getComparisonRanges } from '../domain/periods';
import type { EntryType, LocalDate, MonthKey } from '../domain/types';
import type { SqlReader } from './database';
import { getTotals } from './totals';

/** Relative changes. Null when either period has no entry of that type. */
export type MonthChanges = Record<EntryType, number | null>;

function compareTotals(
  currentMinor: number,
  previousMinor: number,
): number | null {
  return currentMinor === 0
    ? null
    : getChangeRatio(currentMinor, previousMinor);
}

/** Compares `month` with the same days of the previous month. */
export async function getMonthChanges(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
  today: LocalDate,
): Promise<MonthChanges> {
  const ranges = getComparisonRanges('month', month, today);
  const [current, previous] = await Promise.all([
    getTotals(reader, bookId, ranges.current),
    getTotals(reader, bookId, ranges.previous),
  ]);
  return {
    income: compareTotals(current.incomeMinor, previous.incomeMinor),
    expense: compareTotals(current.expenseMinor, previous.expenseMinor),
  };
}
