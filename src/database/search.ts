import type { CurrencyTotals, SearchCriteria } from '../domain/search';
import type { Entry } from '../domain/types';
import type { SqlReader } from './database';
import { ENTRY_COLUMN_SQL, parseEntryRow, type EntryRow } from './entryRows';
import {
  buildBookCondition,
  buildEntryCondition,
  buildMatchCondition,
  type SqlCondition,
} from './searchConditions';
import { TOTALS_COLUMNS_SQL } from './totals';

export const SEARCH_PAGE_SIZE = 50;

const PAGE_ORDER_SQL = `
  ORDER BY entry.date DESC, entry.created_at DESC, entry.id DESC
  LIMIT ${SEARCH_PAGE_SIZE}`;

/**
 * Returns one page of matches, newest first. `cursor` is the last entry of
 * the previous page.
 */
export async function searchEntries(
  reader: SqlReader,
  criteria: SearchCriteria,
  cursor: Entry | null = null,
): Promise<Entry[]> {
  const books = buildBookCondition(criteria);
  const entries = cursor
    ? buildCursorCondition(criteria, cursor)
    : buildEntryCondition(criteria);
  // The date index is ordered within a book, so each book's scan stops after
  // one page and the outer query merges those pages.
  const rows = await reader.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMN_SQL}
     FROM book CROSS JOIN entry ON entry.id IN (
       SELECT entry.id FROM entry WHERE ${entries.sql} ${PAGE_ORDER_SQL}
     )
     WHERE ${books.sql} ${PAGE_ORDER_SQL}`,
    [...entries.parameters, ...books.parameters],
  );
  return rows.map(parseEntryRow);
}

/** Returns the totals of every match per currency, in the order of the books. */
export function getSearchTotals(
  reader: SqlReader,
  criteria: SearchCriteria,
): Promise<CurrencyTotals[]> {
  const { sql, parameters } = buildMatchCondition(criteria);
  // Grouping by book first avoids sorting every match by currency.
  return reader.selectRows<CurrencyTotals>(
    `SELECT currency, count(*) AS bookCount, sum(entryCount) AS entryCount,
       sum(incomeMinor) AS incomeMinor, sum(expenseMinor) AS expenseMinor,
       sum(balanceMinor) AS balanceMinor
     FROM (
       SELECT currency, sort_order, count(*) AS entryCount,
         ${TOTALS_COLUMNS_SQL}
       FROM book CROSS JOIN entry WHERE ${sql} GROUP BY book.id
     )
     GROUP BY currency ORDER BY min(sort_order), currency`,
    parameters,
  );
}

function buildCursorCondition(
  criteria: SearchCriteria,
  cursor: Entry,
): SqlCondition {
  const { sql, parameters } = buildEntryCondition({
    ...criteria,
    range: { ...criteria.range, endDate: cursor.date },
  });
  return {
    sql: `${sql} AND (entry.date, entry.created_at, entry.id) <
      (?, ?, (SELECT id FROM entry WHERE uuid = ?))`,
    parameters: [...parameters, cursor.date, cursor.createdAt, cursor.id],
  };
}
