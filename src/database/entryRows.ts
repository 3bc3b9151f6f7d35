import type { Entry } from '../domain/types';

export interface EntryRow {
  entryJson: string;
}

/**
 * An entry's tag names as a JSON object keyed by sort order. `Object.values`
 * returns integer keys in ascending order, which saves SQLite a sort per entry.
 */
export const TAG_NAMES_SQL = `(
  SELECT json_group_object(entry_tag.sort_order, tag.name)
  FROM entry_tag JOIN tag ON tag.id = entry_tag.tag_id
  WHERE entry_tag.entry_id = entry.id
)`;

/**
 * The result column for a query on the `entry` table. One JSON value per row
 * crosses from SQLite to JavaScript faster than ten columns.
 */
export const ENTRY_COLUMN_SQL = `json_array(
  entry.uuid, (SELECT uuid FROM book WHERE book.id = entry.book_id),
  entry.type, entry.amount_minor, entry.date, entry.note,
  json(${TAG_NAMES_SQL}), entry.is_recurring, entry.created_at, entry.updated_at
) AS entryJson`;

export function parseEntryRow(row: EntryRow): Entry {
  const [
    id,
    bookId,
    type,
    amountMinor,
    date,
    note,
    tagNamesByOrder,
    recurringFlag,
    createdAt,
    updatedAt,
  ] = JSON.parse(row.entryJson);
  return {
    id,
    bookId,
    type,
    amountMinor,
    date,
    note,
    tagNames: Object.values(tagNamesByOrder),
    isRecurring: recurringFlag === 1,
    createdAt,
    updatedAt,
  };
}
