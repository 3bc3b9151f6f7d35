import type { Entry } from '../domain/types';

export interface EntryRow {
  entryJson: string;
}

/**
 * The result column for a query on the `entry` table. One JSON value per row
 * crosses from SQLite to JavaScript faster than ten columns.
 */
export const ENTRY_COLUMN_SQL = `json_object(
  'id', entry.uuid,
  'bookId', (SELECT uuid FROM book WHERE book.id = entry.book_id),
  'type', entry.type,
  'amountMinor', entry.amount_minor,
  'date', entry.date,
  'note', entry.note,
  'tagNames', json((
    SELECT json_group_array(tag.name ORDER BY entry_tag.sort_order)
    FROM entry_tag JOIN tag ON tag.id = entry_tag.tag_id
    WHERE entry_tag.entry_id = entry.id
  )),
  'isRecurring', json(iif(entry.is_recurring, 'true', 'false')),
  'createdAt', entry.created_at,
  'updatedAt', entry.updated_at
) AS entryJson`;

export function parseEntryRow(row: EntryRow): Entry {
  return JSON.parse(row.entryJson);
}
