import type { TagTotal } from '../domain/ranking';
import type { DateRange, EntryType } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { SqlReader } from './database';

/**
 * Returns the total of each tag, largest first. An entry counts fully toward
 * each of its tags. Ties are ordered by name, with the untagged row last.
 */
export function getTagRanking(
  reader: SqlReader,
  bookId: string,
  range: DateRange,
  type: EntryType,
): Promise<TagTotal[]> {
  return reader.selectRows<TagTotal>(
    `SELECT (SELECT name FROM tag WHERE tag.id = tag_id) AS tagName,
       sum(amount_minor) AS totalMinor, count(*) AS entryCount
     FROM entry LEFT JOIN entry_tag ON entry_id = entry.id
     WHERE book_id = ${BOOK_KEY_SQL} AND date BETWEEN ? AND ? AND type = ?
     GROUP BY tag_id
     ORDER BY totalMinor DESC, tagName NULLS LAST`,
    [bookId, range.startDate, range.endDate, type],
  );
}
