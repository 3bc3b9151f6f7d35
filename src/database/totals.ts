import { getMonthRange } from '../domain/dates';
import type { DateRange, DayTotals, MonthKey, Totals } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { SqlReader } from './database';

/**
 * The `Totals` columns for a query on the `entry` table. SQLite computes the
 * balance in 64-bit integers, so it is exact even when both sums exceed 2^53.
 */
export const TOTALS_COLUMNS_SQL = `
  ifnull(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS incomeMinor,
  ifnull(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS expenseMinor,
  ifnull(sum(amount_minor) FILTER (WHERE type = 'income'), 0) -
    ifnull(sum(amount_minor) FILTER (WHERE type = 'expense'), 0)
    AS balanceMinor`;

export async function getTotals(
  reader: SqlReader,
  bookId: string,
  range: DateRange,
): Promise<Totals> {
  const [totals] = await reader.selectRows<Totals>(
    `SELECT ${TOTALS_COLUMNS_SQL} FROM entry
     WHERE book_id = ${BOOK_KEY_SQL} AND date BETWEEN ? AND ?`,
    [bookId, range.startDate, range.endDate],
  );
  return totals;
}

export function getMonthTotals(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<Totals> {
  return getTotals(reader, bookId, getMonthRange(month));
}

/** Returns one row per day of `month` that has entries, oldest first. */
export function getDayTotals(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<DayTotals[]> {
  const { startDate, endDate } = getMonthRange(month);
  return reader.selectRows<DayTotals>(
    `SELECT date, ${TOTALS_COLUMNS_SQL} FROM entry
     WHERE book_id = ${BOOK_KEY_SQL} AND date BETWEEN ? AND ?
     GROUP BY date ORDER BY date`,
    [bookId, startDate, endDate],
  );
}
