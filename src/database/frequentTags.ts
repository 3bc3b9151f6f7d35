import { mergeTagNames } from '../domain/tagText';
import type { EntryType } from '../domain/types';
import type { SqlReader } from './database';

/** Bounds the query's cost, and lets old habits drop out of the ranking. */
const RECENT_ENTRY_COUNT = 500;

/**
 * Lists up to `limit` tags by their use on the newest entries of `type`: first
 * those of `bookId`, then those of the other books.
 */
export async function listFrequentTagNames(
  reader: SqlReader,
  bookId: string,
  type: EntryType,
  limit: number,
): Promise<string[]> {
  const books = await reader.selectRows<{ bookKey: number }>(
    'SELECT id AS bookKey FROM book ORDER BY uuid = ? DESC, sort_order',
    [bookId],
  );
  let tagNames: string[] = [];
  for (const { bookKey } of books) {
    const rows = await reader.selectRows<{ name: string }>(
      `SELECT tag.name FROM (
         SELECT id, date FROM entry WHERE book_id = ? AND type = ?
         ORDER BY date DESC, id DESC LIMIT ?
       ) AS recent_entry
       CROSS JOIN entry_tag ON entry_tag.entry_id = recent_entry.id
       CROSS JOIN tag ON tag.id = entry_tag.tag_id
       GROUP BY tag.id
       ORDER BY count(*) DESC, max(recent_entry.date) DESC, tag.name LIMIT ?`,
      [bookKey, type, RECENT_ENTRY_COUNT, limit],
    );
    tagNames = mergeTagNames(
      tagNames,
      rows.map(row => row.name),
    );
    if (tagNames.length >= limit) {
      break;
    }
  }
  return tagNames.slice(0, limit);
}
