import { ALL_TIME } from '../domain/dates';
import { EMPTY_CRITERIA } from '../domain/search';
import type { TagCount } from '../domain/tagInsights';
import type { LocalDate } from '../domain/types';
import type { SqlReader } from './database';
import { countMatchesByTag } from './tagInsights';

export interface BookTagCounts {
  tagCounts: TagCount[];
  /** The first counted day. Null when the counts cover the whole book. */
  startDate: LocalDate | null;
}

/** Bounds the query's cost. */
const RECENT_ENTRY_COUNT = 5000;

/** Counts entries per tag, on the days of the book's newest entries. */
export async function getBookTagCounts(
  reader: SqlReader,
  bookId: string,
): Promise<BookTagCounts> {
  const rows = await reader.selectRows<{ date: LocalDate }>(
    `SELECT date FROM entry WHERE book_id = (SELECT id FROM book WHERE uuid = ?)
     ORDER BY date DESC LIMIT 1 OFFSET ${RECENT_ENTRY_COUNT}`,
    [bookId],
  );
  const startDate = rows.at(0)?.date ?? null;
  const tagCounts = await countMatchesByTag(reader, {
    ...EMPTY_CRITERIA,
    bookId,
    range: { ...ALL_TIME, startDate: startDate ?? ALL_TIME.startDate },
  });
  return { tagCounts, startDate };
}
