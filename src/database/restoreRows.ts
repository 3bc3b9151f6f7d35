import type { BackupRows } from '../domain/backup';
import { normalizeSearchText } from '../domain/text';
import type { Transaction } from './database';
import { createTableLoad, type TableLoad } from './tableLoad';

type GetRowKey = (id: string | null) => number | null;

/** Children come first, so that no drop cascades. */
const LEDGER_TABLES = [
  'recurring_rule_tag',
  'recurring_rule',
  'budget',
  'entry_tag',
  'entry',
  'tag',
  'book',
];

/**
 * Drops the tables and creates them again from their stored SQL. DELETE takes
 * about 40 times as long, because it checks the foreign keys of every row.
 */
export async function clearLedgerTables(
  transaction: Transaction,
): Promise<void> {
  const definitions = await transaction.selectRows<{ sql: string }>(
    `SELECT sql FROM sqlite_schema
     WHERE tbl_name IN (SELECT value FROM json_each(?)) AND sql IS NOT NULL
     ORDER BY type <> 'table', rowid`,
    [JSON.stringify(LEDGER_TABLES)],
  );
  for (const table of LEDGER_TABLES) {
    await transaction.execute(`DROP TABLE ${table}`);
  }
  for (const { sql } of definitions) {
    await transaction.execute(sql);
  }
}

/**
 * Returns the loads that write `rows` into empty tables, parents first. A row's
 * key is its array index plus 1, which keeps the order and saves a SQL look-up
 * per reference.
 */
export function createTableLoads(rows: BackupRows): TableLoad[] {
  const getBookKey = assignRowKeys(rows.books);
  const getTagKey = assignRowKeys(rows.tags);
  return [
    createTableLoad('book', rows.books, {
      id: book => getBookKey(book.id),
      uuid: book => book.id,
      name: book => book.name,
      color: book => book.color,
      currency: book => book.currency,
      sort_order: book => book.sortOrder,
      created_at: book => book.createdAt,
      updated_at: book => book.updatedAt,
    }),
    createTableLoad('tag', rows.tags, {
      id: tag => getTagKey(tag.id),
      uuid: tag => tag.id,
      name: tag => tag.name,
      created_at: tag => tag.createdAt,
    }),
    ...createEntryLoads(rows, getBookKey, getTagKey),
    createTableLoad('budget', rows.budgets, {
      uuid: budget => budget.id,
      book_id: budget => getBookKey(budget.bookId),
      tag_id: budget => getTagKey(budget.tagId),
      limit_minor: budget => budget.limitMinor,
      created_at: budget => budget.createdAt,
      updated_at: budget => budget.updatedAt,
    }),
    ...createRecurringRuleLoads(rows, getBookKey, getTagKey),
  ];
}

function createEntryLoads(
  { entries, entryTags }: BackupRows,
  getBookKey: GetRowKey,
  getTagKey: GetRowKey,
): TableLoad[] {
  const getEntryKey = assignRowKeys(entries);
  const linkCounts = new Map<string, number>();
  const sortOrders = entryTags.map(({ entryId }) => {
    const linkCount = linkCounts.get(entryId) ?? 0;
    linkCounts.set(entryId, linkCount + 1);
    return linkCount;
  });
  return [
    createTableLoad('entry', entries, {
      id: entry => getEntryKey(entry.id),
      uuid: entry => entry.id,
      book_id: entry => getBookKey(entry.bookId),
      type: entry => entry.type,
      amount_minor: entry => entry.amountMinor,
      date: entry => entry.date,
      note: entry => entry.note,
      normalized_note: entry => normalizeSearchText(entry.note),
      is_recurring: entry => Number(entry.isRecurring),
      created_at: entry => entry.createdAt,
      updated_at: entry => entry.updatedAt,
    }),
    createTableLoad('entry_tag', entryTags, {
      entry_id: link => getEntryKey(link.entryId),
      tag_id: link => getTagKey(link.tagId),
      sort_order: (_, index) => sortOrders[index],
    }),
  ];
}

function createRecurringRuleLoads(
  { recurringRules }: BackupRows,
  getBookKey: GetRowKey,
  getTagKey: GetRowKey,
): TableLoad[] {
  const getRuleKey = assignRowKeys(recurringRules);
  const links = recurringRules.flatMap(({ id: ruleId, tagIds }) =>
    tagIds.map((tagId, sortOrder) => ({ ruleId, tagId, sortOrder })),
  );
  return [
    createTableLoad('recurring_rule', recurringRules, {
      id: rule => getRuleKey(rule.id),
      uuid: rule => rule.id,
      book_id: rule => getBookKey(rule.bookId),
      type: rule => rule.type,
      amount_minor: rule => rule.amountMinor,
      note: rule => rule.note,
      frequency: rule => rule.frequency,
      anchor_date: rule => rule.anchorDate,
      next_date: rule => rule.nextDate,
      last_posted_date: rule => rule.lastPostedDate,
      is_paused: rule => Number(rule.isPaused),
      created_at: rule => rule.createdAt,
      updated_at: rule => rule.updatedAt,
    }),
    createTableLoad('recurring_rule_tag', links, {
      rule_id: link => getRuleKey(link.ruleId),
      tag_id: link => getTagKey(link.tagId),
      sort_order: link => link.sortOrder,
    }),
  ];
}

function assignRowKeys(rows: { id: string }[]): GetRowKey {
  const keysById = new Map<string | null, number>(
    rows.map((row, index) => [row.id, index + 1]),
  );
  return id => keysById.get(id) ?? null;
}
