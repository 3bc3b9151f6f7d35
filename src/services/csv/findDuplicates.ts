import { readEntryPages } from '../../database/csvEntries';
import type { SqlReader } from '../../database/database';
import { BATCH_SIZE, processInBatches, yieldToEventLoop } from '../batches';
import { summarizeEntries } from './summarizeEntries';
import type { ImportTarget, PlannedEntry } from './types';

/** The joined tag names of the stored entries that share a match key. */
type StoredTagLists = Map<string, string[]>;

/**
 * Finds the entries of `target` that its book already holds. One stored entry
 * matches one row, so identical purchases in a file are all kept. Tags only
 * break ties, because the user may have renamed them since an earlier import.
 */
export async function findDuplicates(
  reader: SqlReader,
  target: ImportTarget,
): Promise<Set<PlannedEntry>> {
  const duplicates = new Set<PlannedEntry>();
  const storedTagLists = await readStoredTagLists(reader, target);
  if (storedTagLists.size === 0) {
    return duplicates;
  }
  for (const mustMatchTags of [true, false]) {
    const entries = target.entries.filter(entry => !duplicates.has(entry));
    await processInBatches(entries, batch => {
      for (const entry of batch) {
        const tagLists = storedTagLists.get(getMatchKey(entry)) ?? [];
        const index = mustMatchTags
          ? tagLists.lastIndexOf(entry.tagNames.join())
          : tagLists.length - 1;
        if (index >= 0) {
          tagLists.splice(index, 1);
          duplicates.add(entry);
        }
      }
    });
  }
  return duplicates;
}

async function readStoredTagLists(
  reader: SqlReader,
  { book, entries }: ImportTarget,
): Promise<StoredTagLists> {
  const storedTagLists: StoredTagLists = new Map();
  const { firstDate, lastDate } = summarizeEntries(entries);
  if (!firstDate || !lastDate) {
    return storedTagLists;
  }
  const range = { startDate: firstDate, endDate: lastDate };
  const query = { bookId: book.id, range, pageSize: BATCH_SIZE };
  await readEntryPages(reader, query, page => {
    for (const [, date, type, amountMinor, tagNamesByOrder, note] of page) {
      const key = getMatchKey({ date, type, amountMinor, note });
      const tagLists = storedTagLists.get(key) ?? [];
      tagLists.push(Object.values(tagNamesByOrder).join());
      storedTagLists.set(key, tagLists);
    }
    return yieldToEventLoop();
  });
  return storedTagLists;
}

function getMatchKey(
  entry: Pick<PlannedEntry, 'date' | 'type' | 'amountMinor' | 'note'>,
): string {
  return `${entry.date} ${entry.type} ${entry.amountMinor} ${entry.note}`;
}
