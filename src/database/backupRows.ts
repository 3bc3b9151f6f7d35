import type { BackupRows } from '../domain/backup';
import type { SqlReader } from './database';

type BackupArrayName = keyof BackupRows;

interface BackupQuery {
  /** The table whose row keys divide the array into batches. */
  table: string;
  joinSql?: string;
  /** Defaults to the row key of `table`. */
  orderSql?: string;
  /** The arguments of `json_object` for one element. */
  fieldsSql: string;
}

/** Both ends are inclusive. */
export type KeyRange = [firstKey: number, lastKey: number];

const BOOK_ID_SQL = '(SELECT uuid FROM book WHERE book.id = book_id)';
const TAG_ID_SQL = '(SELECT uuid FROM tag WHERE tag.id = tag_id)';
const TIMESTAMPS_SQL = `'createdAt', created_at, 'updatedAt', updated_at`;

const QUERIES: Record<BackupArrayName, BackupQuery> = {
  books: {
    table: 'book',
    fieldsSql: `'id', uuid, 'name', name, 'color', color, 'currency', currency,
      'sortOrder', sort_order, ${TIMESTAMPS_SQL}`,
  },
  entries: {
    table: 'entry',
    fieldsSql: `'id', uuid, 'bookId', ${BOOK_ID_SQL}, 'type', type,
      'amountMinor', amount_minor, 'date', date, 'note', note,
      'isRecurring', json(iif(is_recurring, 'true', 'false')),
      ${TIMESTAMPS_SQL}`,
  },
  tags: {
    table: 'tag',
    fieldsSql: `'id', uuid, 'name', name, 'createdAt', created_at`,
  },
  entryTags: {
    table: 'entry',
    joinSql: 'CROSS JOIN entry_tag ON entry_id = entry.id',
    orderSql: 'entry.id, sort_order',
    fieldsSql: `'entryId', entry.uuid, 'tagId', ${TAG_ID_SQL}`,
  },
  budgets: {
    table: 'budget',
    fieldsSql: `'id', uuid, 'bookId', ${BOOK_ID_SQL}, 'tagId', ${TAG_ID_SQL},
      'limitMinor', limit_minor, ${TIMESTAMPS_SQL}`,
  },
  recurringRules: {
    table: 'recurring_rule',
    fieldsSql: `'id', uuid, 'bookId', ${BOOK_ID_SQL}, 'type', type,
      'amountMinor', amount_minor, 'note', note,
      'tagIds', json((
        SELECT json_group_array(${TAG_ID_SQL} ORDER BY sort_order)
        FROM recurring_rule_tag WHERE rule_id = recurring_rule.id
      )),
      'frequency', frequency, 'anchorDate', anchor_date, 'nextDate', next_date,
      'lastPostedDate', last_posted_date,
      'isPaused', json(iif(is_paused, 'true', 'false')), ${TIMESTAMPS_SQL}`,
  },
};

export const BACKUP_ARRAY_NAMES = Object.keys(QUERIES) as BackupArrayName[];

/** Returns ranges of `batchSize` row keys that together cover the array. */
export async function listKeyRanges(
  reader: SqlReader,
  arrayName: BackupArrayName,
  batchSize: number,
): Promise<KeyRange[]> {
  const [{ maxKey }] = await reader.selectRows<{ maxKey: number }>(
    `SELECT ifnull(max(id), 0) AS maxKey FROM ${QUERIES[arrayName].table}`,
  );
  return Array.from({ length: Math.ceil(maxKey / batchSize) }, (_, index) => [
    index * batchSize + 1,
    (index + 1) * batchSize,
  ]);
}

/**
 * Returns the array's elements within `keyRange` as comma-separated JSON, one
 * per line, or null when there are none. SQLite serializes them, so a batch
 * crosses to JavaScript as one string.
 */
export async function selectBackupJson(
  reader: SqlReader,
  arrayName: BackupArrayName,
  keyRange: KeyRange,
): Promise<string | null> {
  const {
    table,
    joinSql = '',
    orderSql = 'id',
    fieldsSql,
  } = QUERIES[arrayName];
  const [{ json }] = await reader.selectRows<{ json: string | null }>(
    `SELECT group_concat(element, ',' || char(10)) AS json FROM (
       SELECT json_object(${fieldsSql}) AS element FROM ${table} ${joinSql}
       WHERE ${table}.id BETWEEN ? AND ? ORDER BY ${orderSql}
     )`,
    keyRange,
  );
  return json;
}
