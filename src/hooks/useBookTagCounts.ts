import type { UseQueryResult } from '@tanstack/react-query';
import { countMatchesByTag } from '../database/tagInsights';
import { EMPTY_CRITERIA } from '../domain/search';
import type { TagCount } from '../domain/tagInsights';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBookTagCounts(bookId: string): UseQueryResult<TagCount[]> {
  return useDatabaseQuery(['bookTagCounts', bookId], database =>
    countMatchesByTag(database, { ...EMPTY_CRITERIA, bookId }),
  );
}
