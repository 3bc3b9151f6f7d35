import type { UseQueryResult } from '@tanstack/react-query';
import { listMonthEntries } from '../database/entries';
import type { Entry, MonthKey } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useMonthEntries(
  bookId: string,
  month: MonthKey,
): UseQueryResult<Entry[]> {
  return useDatabaseQuery(['monthEntries', bookId, month], database =>
    listMonthEntries(database, bookId, month),
  );
}
