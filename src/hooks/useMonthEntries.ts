import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { listMonthEntries } from '../database/entries';
import type { Entry, MonthKey } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * Matches entries by id. The default matches them by index, so an inserted
 * entry would re-render every row below it.
 */
function reuseUnchangedEntries(
  oldEntries: Entry[] | undefined,
  newEntries: Entry[],
): Entry[] {
  const oldEntriesById = new Map(oldEntries?.map(entry => [entry.id, entry]));
  return newEntries.map(entry =>
    replaceEqualDeep(oldEntriesById.get(entry.id), entry),
  );
}

export function useMonthEntries(
  bookId: string,
  month: MonthKey,
): UseQueryResult<Entry[]> {
  return useDatabaseQuery(
    ['monthEntries', bookId, month],
    database => listMonthEntries(database, bookId, month),
    {
      structuralSharing: (oldData, newData) =>
        reuseUnchangedEntries(
          oldData as Entry[] | undefined,
          newData as Entry[],
        ),
    },
  );
}
