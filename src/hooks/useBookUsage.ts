import type { UseQueryResult } from '@tanstack/react-query';
import { getBookUsage } from '../database/books';
import type { BookUsage } from '../domain/books';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBookUsage(bookId: string): UseQueryResult<BookUsage> {
  return useDatabaseQuery(['bookUsage', bookId], database =>
    getBookUsage(database, bookId),
  );
}
