import { getMonthRange } from '../domain/dates';
import { MAX_TAGS_PER_ENTRY } from '../domain/tags';
import { normalizeSearchText, removeNullCharacters } from '../domain/text';
import type { DateRange, Entry, MonthKey, Timestamp } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { Database, SqlReader, Transaction } from './database';
import { ENTRY_COLUMN_SQL, parseEntryRow, type EntryRow } from './entryRows';
import { insertMissingTags } from './tags';

export interface EntryInput extends Omit<Entry, 'createdAt' | 'updatedAt'> {
  /** Defaults to the transaction's timestamp. Ignored for a stored entry. */
  createdAt?: Timestamp;
}

/** Lists the entries of one book within `range`, newest first. */
export async function listEntries(
  reader: SqlReader,
  bookId: string,
  range: DateRange,
): Promise<Entry[]> {
  const rows = await reader.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMN_SQL} FROM entry
     WHERE book_id = ${BOOK_KEY_SQL} AND date BETWEEN ? AND ?
     ORDER BY date DESC, created_at DESC, id DESC`,
    [bookId, range.startDate, range.endDate],
  );
  return rows.map(parseEntryRow);
}

export function listMonthEntries(
  reader: SqlReader,
  bookId: string,
  month: MonthKey,
): Promise<Entry[]> {
  return listEntries(reader, bookId, getMonthRange(month));
}

/** Inserts or updates `entry` by its id, so a repeated call is harmless. */
export function saveEntry(
  database: Database,
  entry: EntryInput,
): Promise<void> {
  return database.runTransaction(transaction =>
    upsertEntries(transaction, [entry]),
  );
}

export async function deleteEntry(
  database: Database,
  entryId: string,
): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute('DELETE FROM entry WHERE uuid = ?', [entryId]),
  );
}

/**
 * Writes `entries` and their tags in four statements. SQLite's parameter limit
 * allows up to 3,276 entries per call.
 */
export async function upsertEntries(
  transaction: Transaction,
  entries: EntryInput[],
): Promise<void> {
  await upsertEntryRows(transaction, entries);
  await insertMissingTags(
    transaction,
    entries.flatMap(entry => entry.tagNames),
  );
  await replaceTagLinks(transaction, entries);
}

async function upsertEntryRows(
  transaction: Transaction,
  entries: EntryInput[],
): Promise<void> {
  const books = await transaction.selectRows<{ id: number; uuid: string }>(
    'SELECT id, uuid FROM book',
  );
  const parameters = entries.flatMap(entry => {
    const note = removeNullCharacters(entry.note);
    return [
      entry.id,
      books.find(book => book.uuid === entry.bookId)?.id ?? null,
      entry.type,
      entry.amountMinor,
      entry.date,
      note,
      normalizeSearchText(note),
      Number(entry.isRecurring),
      entry.createdAt ?? transaction.timestamp,
      transaction.timestamp,
    ];
  });
  const rowsSql = entries.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?, ?)').join();
  await transaction.execute(
    `INSERT INTO entry (uuid, book_id, type, amount_minor, date, note,
       normalized_note, is_recurring, created_at, updated_at)
     VALUES ${rowsSql}
     ON CONFLICT (uuid) DO UPDATE SET
       book_id = excluded.book_id, type = excluded.type,
       amount_minor = excluded.amount_minor, date = excluded.date,
       note = excluded.note, normalized_note = excluded.normalized_note,
       is_recurring = excluded.is_recurring, updated_at = excluded.updated_at`,
    parameters,
  );
}

async function replaceTagLinks(
  transaction: Transaction,
  entries: EntryInput[],
): Promise<void> {
  const tagNamesByEntryId = JSON.stringify(
    Object.fromEntries(
      entries.map(entry => [entry.id, getDistinctTagNames(entry)]),
    ),
  );
  await transaction.execute(
    `DELETE FROM entry_tag WHERE entry_id IN (
       SELECT entry.id FROM json_each(?) CROSS JOIN entry ON uuid = key
     )`,
    [tagNamesByEntryId],
  );
  await transaction.execute(
    `INSERT INTO entry_tag (entry_id, tag_id, sort_order)
     SELECT entry.id, tag.id, tag_name.key
     FROM json_each(?) AS tag_names
     CROSS JOIN entry ON entry.uuid = tag_names.key
     CROSS JOIN json_each(tag_names.value) AS tag_name
     CROSS JOIN tag ON tag.name = tag_name.value`,
    [tagNamesByEntryId],
  );
}

function getDistinctTagNames(entry: EntryInput): string[] {
  const tagNames = Array.from(new Set(entry.tagNames));
  if (tagNames.length > MAX_TAGS_PER_ENTRY) {
    throw new RangeError(
      `tagNames must have at most ${MAX_TAGS_PER_ENTRY} names, got ${tagNames.length}`,
    );
  }
  return tagNames;
}
