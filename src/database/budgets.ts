import { getBudgetedAmount, type BudgetProgress } from '../domain/budgets';
import { getMonthKey, getMonthRange } from '../domain/dates';
import type { Budget, MonthKey } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { Database, SqlReader, Transaction } from './database';
import type { EntryInput } from './entries';
import { findEntry } from './findEntry';
import { insertMissingTags } from './tags';

export interface ExceededBudget extends Budget {
  /** The spending above `limitMinor`. Positive. */
  excessMinor: number;
}

/** Lists the whole-book budget first, then the rest by spent share. */
export function listBudgetProgress(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<BudgetProgress[]> {
  const { startDate, endDate } = getMonthRange(month);
  return reader.selectRows<BudgetProgress>(
    `WITH expense AS (
       SELECT id, amount_minor FROM entry
       WHERE book_id = ${BOOK_KEY_SQL} AND date BETWEEN ? AND ?
         AND type = 'expense'
     ), spending (tag_id, total_minor) AS (
       SELECT tag_id, sum(amount_minor)
       FROM expense CROSS JOIN entry_tag ON entry_id = expense.id
       GROUP BY tag_id
       UNION ALL SELECT NULL, sum(amount_minor) FROM expense
     )
     SELECT budget.uuid AS id, book.uuid AS bookId, tag.name AS tagName,
       limit_minor AS limitMinor, ifnull(total_minor, 0) AS spentMinor
     FROM budget
     JOIN book ON book.id = budget.book_id
     LEFT JOIN tag ON tag.id = budget.tag_id
     LEFT JOIN spending ON spending.tag_id IS budget.tag_id
     WHERE book.uuid = ?
     ORDER BY tagName IS NOT NULL, 1.0 * spentMinor / limitMinor DESC, tagName`,
    [bookId, startDate, endDate, bookId],
  );
}

/**
 * Returns the budgets that are within their limit now and over it once `entry`
 * is saved. Call it before the save.
 */
export async function findExceededBudgets(
  reader: SqlReader,
  entry: EntryInput,
): Promise<ExceededBudget[]> {
  const month = getMonthKey(entry.date);
  const budgets = await listBudgetProgress(reader, entry.bookId, month);
  const storedEntry = await findEntry(reader, entry.id);
  return budgets
    .filter(budget => budget.spentMinor <= budget.limitMinor)
    .map(({ spentMinor, ...budget }) => {
      const addedMinor =
        getBudgetedAmount(entry, budget, month) -
        (storedEntry ? getBudgetedAmount(storedEntry, budget, month) : 0);
      return {
        ...budget,
        excessMinor: spentMinor + addedMinor - budget.limitMinor,
      };
    })
    .filter(budget => budget.excessMinor > 0);
}

/** Rejects when another budget of the book has the same `tagName`. */
export async function upsertBudget(
  transaction: Transaction,
  { id, bookId, tagName, limitMinor }: Budget,
): Promise<void> {
  const { timestamp } = transaction;
  if (tagName !== null) {
    await insertMissingTags(transaction, [tagName]);
  }
  await transaction.execute(
    `INSERT INTO budget
       (uuid, book_id, tag_id, limit_minor, created_at, updated_at)
     VALUES (?, ${BOOK_KEY_SQL}, (SELECT id FROM tag WHERE name = ?), ?, ?, ?)
     ON CONFLICT (uuid) DO UPDATE SET tag_id = excluded.tag_id,
       limit_minor = excluded.limit_minor, updated_at = excluded.updated_at`,
    [id, bookId, tagName, limitMinor, timestamp, timestamp],
  );
}

export function saveBudget(database: Database, budget: Budget): Promise<void> {
  return database.runTransaction(transaction =>
    upsertBudget(transaction, budget),
  );
}

export async function deleteBudget(
  database: Database,
  budgetId: string,
): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute('DELETE FROM budget WHERE uuid = ?', [budgetId]),
  );
}
