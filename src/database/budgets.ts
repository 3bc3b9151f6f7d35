import {
  compareBudgets,
  getBudgetedAmount,
  getSpentAmount,
  type BudgetProgress,
  type Spending,
} from '../domain/budgets';
import { getMonthKey, getMonthRange } from '../domain/dates';
import type { Budget, MonthKey } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { Database, SqlReader, Transaction } from './database';
import type { EntryInput } from './entries';
import { findEntry } from './findEntry';
import { getTagRanking } from './ranking';
import { insertMissingTags } from './tags';
import { getMonthTotals } from './totals';

export interface ExceededBudget extends Budget {
  /** The spending above `limitMinor`. Positive. */
  excessMinor: number;
}

/**
 * Returns the spending of the whole book, followed by that of each tag in the
 * month's ranking.
 */
export async function listMonthSpending(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<Spending[]> {
  const [totals, ranking] = await Promise.all([
    getMonthTotals(reader, bookId, month),
    getTagRanking(reader, bookId, getMonthRange(month), 'expense'),
  ]);
  return [
    { tagName: null, spentMinor: totals.expenseMinor },
    ...ranking
      .filter(row => row.tagName !== null)
      .map(row => ({ tagName: row.tagName, spentMinor: row.totalMinor })),
  ];
}

/** Lists the budgets of one book in the order of `compareBudgets`. */
export async function listBudgetProgress(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<BudgetProgress[]> {
  const budgets = await reader.selectRows<Budget>(
    `SELECT budget.uuid AS id, book.uuid AS bookId, tag.name AS tagName,
       limit_minor AS limitMinor
     FROM budget
     JOIN book ON book.id = book_id LEFT JOIN tag ON tag.id = tag_id
     WHERE book.uuid = ? ORDER BY tagName`,
    [bookId],
  );
  if (budgets.length === 0) {
    return [];
  }
  const spending = await listMonthSpending(reader, bookId, month);
  return budgets
    .map(budget => ({
      ...budget,
      spentMinor: getSpentAmount(spending, budget.tagName),
    }))
    .sort(compareBudgets);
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
