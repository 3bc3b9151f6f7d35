import type { UseQueryResult } from '@tanstack/react-query';
import { listFrequentTagNames } from '../database/frequentTags';
import type { EntryType } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFrequentTagNames(
  bookId: string,
  type: EntryType,
  limit: number,
): UseQueryResult<string[]> {
  return useDatabaseQuery(['frequentTagNames', bookId, type, limit], database =>
    listFrequentTagNames(database, bookId, type, limit),
  );
}
