import type { UseQueryResult } from '@tanstack/react-query';
import {
  getBookTagCounts,
  type BookTagCounts,
} from '../database/bookTagCounts';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBookTagCounts(
  bookId: string,
): UseQueryResult<BookTagCounts> {
  return useDatabaseQuery(['bookTagCounts', bookId], database =>
    getBookTagCounts(database, bookId),
  );
}
