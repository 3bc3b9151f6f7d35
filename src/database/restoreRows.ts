import type { BackupRows } from '../domain/backup';
import { normalizeSearchText } from '../domain/text';
import type { Transaction } from './database';

/** The inserts into one table. */
export interface TableLoad {
  rowCount: number;
  /** `endIndex` is exclusive. */
  insertRows(
    transaction: Transaction,
    startIndex: number,
    endIndex: number,
  ): Promise<unknown>;
}

type RowKeys = Map<string, number>;

/** Children come first, so that no delete cascades. */
const LEDGER_TABLES = [
  'recurring_rule_tag',
  'recurring_rule',
  'budget',
  'entry_tag',
  'entry',
  'tag',
  'book',
];

export async function deleteLedgerRows(
  transaction: Transaction,
): Promise<void> {
  for (const table of LEDGER_TABLES) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
}

/**
 * Returns the loads that write `rows` into empty tables, parents first. A row's
 * key is its position in its array, which keeps the order and saves a look-up
 * per reference.
 */
export function createTableLoads(rows: BackupRows): TableLoad[] {
  const bookKeys = assignRowKeys(rows.books);
  const tagKeys = assignRowKeys(rows.tags);
  return [
    createTableLoad('book', rows.books, {
      id: book => bookKeys.get(book.id),
      uuid: book => book.id,
      name: book => book.name,
      color: book => book.color,
      currency: book => book.currency,
      sort_order: book => book.sortOrder,
      created_at: book => book.createdAt,
      updated_at: book => book.updatedAt,
    }),
    createTableLoad('tag', rows.tags, {
      id: tag => tagKeys.get(tag.id),
      uuid: tag => tag.id,
      name: tag => tag.name,
      created_at: tag => tag.createdAt,
    }),
    ...createEntryLoads(rows, bookKeys, tagKeys),
    createTableLoad('budget', rows.budgets, {
      uuid: budget => budget.id,
      book_id: budget => bookKeys.get(budget.bookId),
      tag_id: ({ tagId }) => (tagId === null ? null : tagKeys.get(tagId)),
      limit_minor: budget => budget.limitMinor,
      created_at: budget => budget.createdAt,
      updated_at: budget => budget.updatedAt,
    }),
    ...createRecurringRuleLoads(rows, bookKeys, tagKeys),
  ];
}

function createEntryLoads(
  { entries, entryTags }: BackupRows,
  bookKeys: RowKeys,
  tagKeys: RowKeys,
): TableLoad[] {
  const entryKeys = assignRowKeys(entries);
  const linkCounts = new Map<string, number>();
  const sortOrders = entryTags.map(({ entryId }) => {
    const linkCount = linkCounts.get(entryId) ?? 0;
    linkCounts.set(entryId, linkCount + 1);
    return linkCount;
  });
  return [
    createTableLoad('entry', entries, {
      id: entry => entryKeys.get(entry.id),
      uuid: entry => entry.id,
      book_id: entry => bookKeys.get(entry.bookId),
      type: entry => entry.type,
      amount_minor: entry => entry.amountMinor,
      date: entry => entry.date,
      note: entry => entry.note,
      normalized_note: entry => normalizeSearchText(entry.note),
      is_recurring: entry => entry.isRecurring,
      created_at: entry => entry.createdAt,
      updated_at: entry => entry.updatedAt,
    }),
    createTableLoad('entry_tag', entryTags, {
      entry_id: link => entryKeys.get(link.entryId),
      tag_id: link => tagKeys.get(link.tagId),
      sort_order: (_, index) => sortOrders[index],
    }),
  ];
}

function createRecurringRuleLoads(
  { recurringRules }: BackupRows,
  bookKeys: RowKeys,
  tagKeys: RowKeys,
): TableLoad[] {
  const ruleKeys = assignRowKeys(recurringRules);
  const links = recurringRules.flatMap(({ id: ruleId, tagIds }) =>
    tagIds.map((tagId, sortOrder) => ({ ruleId, tagId, sortOrder })),
  );
  return [
    createTableLoad('recurring_rule', recurringRules, {
      id: rule => ruleKeys.get(rule.id),
      uuid: rule => rule.id,
      book_id: rule => bookKeys.get(rule.bookId),
      type: rule => rule.type,
      amount_minor: rule => rule.amountMinor,
      note: rule => rule.note,
      frequency: rule => rule.frequency,
      anchor_date: rule => rule.anchorDate,
      next_date: rule => rule.nextDate,
      is_paused: rule => rule.isPaused,
      created_at: rule => rule.createdAt,
      updated_at: rule => rule.updatedAt,
    }),
    createTableLoad('recurring_rule_tag', links, {
      rule_id: link => ruleKeys.get(link.ruleId),
      tag_id: link => tagKeys.get(link.tagId),
      sort_order: link => link.sortOrder,
    }),
  ];
}

function assignRowKeys(rows: { id: string }[]): RowKeys {
  return new Map(rows.map((row, index) => [row.id, index + 1]));
}

function createTableLoad<Row>(
  table: string,
  rows: Row[],
  gettersByColumn: Record<string, (row: Row, index: number) => unknown>,
): TableLoad {
  const columns = Object.keys(gettersByColumn);
  const getters = Object.values(gettersByColumn);
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
    FROM json_each(?)`;
  return {
    rowCount: rows.length,
    insertRows(transaction, startIndex, endIndex) {
      const values = rows
        .slice(startIndex, endIndex)
        .map((row, offset) =>
          getters.map(getValue => getValue(row, startIndex + offset)),
        );
      return transaction.execute(sql, [JSON.stringify(values)]);
    },
  };
}
