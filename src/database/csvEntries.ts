import type { DateRange, EntryType, LocalDate } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { SqlReader } from './database';
import { TAG_NAMES_SQL } from './entryRows';

/** An entry's row key and CSV fields. */
export type EntryTuple = [
  rowKey: number,
  date: LocalDate,
  type: EntryType,
  amountMinor: number,
  tagNamesByOrder: Record<number, string>,
  note: string,
];

export async function countEntriesInRange(
  reader: SqlReader,
  bookIds: string[],
  range: DateRange,
): Promise<number> {
  const [{ entryCount }] = await reader.selectRows<{ entryCount: number }>(
    `SELECT count(*) AS entryCount
     FROM json_each(?) AS book_ids
     CROSS JOIN book ON book.uuid = book_ids.value
     CROSS JOIN entry ON entry.book_id = book.id
     WHERE date BETWEEN ? AND ?`,
    [JSON.stringify(bookIds), range.startDate, range.endDate],
  );
  return entryCount;
}

/**
 * Passes the entries of one book within `range` to `processPage`, oldest
 * first. Each page crosses from SQLite as one JSON value.
 */
export async function readEntryPages(
  reader: SqlReader,
  query: { bookId: string; range: DateRange; pageSize: number },
  processPage: (page: EntryTuple[]) => Promise<void>,
): Promise<void> {
  const { bookId, range, pageSize } = query;
  let lastRowKey = 0;
  let lastDate = range.startDate;
  for (;;) {
    const [{ pageJson }] = await reader.selectRows<{ pageJson: string }>(
      `SELECT json_group_array(
         json_array(id, date, type, amount_minor, json(${TAG_NAMES_SQL}), note)
       ) AS pageJson
       FROM (
         SELECT id, date, type, amount_minor, note FROM entry
         WHERE book_id = ${BOOK_KEY_SQL} AND (date, id) > (?, ?) AND date <= ?
         ORDER BY date, id LIMIT ?
       ) AS entry`,
      [bookId, lastDate, lastRowKey, range.endDate, pageSize],
    );
    const page: EntryTuple[] = JSON.parse(pageJson);
    if (page.length === 0) {
      return;
    }
    await processPage(page);
    [lastRowKey, lastDate] = page[page.length - 1];
  }
}
