import type { MonthKey, Totals } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { SqlReader } from './database';
import { TOTALS_COLUMNS_SQL } from './totals';

/** Returns one row per month that has entries, from `firstMonth` onwards. */
export function listUpcomingTotals(
  reader: SqlReader,
  bookId: string,
  firstMonth: MonthKey,
): Promise<(Totals & { month: MonthKey })[]> {
  return reader.selectRows(
    `SELECT substr(date, 1, 7) AS month, ${TOTALS_COLUMNS_SQL} FROM entry
     WHERE book_id = ${BOOK_KEY_SQL} AND date >= ?
     GROUP BY month ORDER BY month`,
    [bookId, `${firstMonth}-01`],
  );
}
