import type { UseQueryResult } from '@tanstack/react-query';
import { getMonthChanges, type MonthChanges } from '../database/monthChanges';
import type { MonthKey } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

export function useMonthChanges(
  bookId: string,
  month: MonthKey,
): UseQueryResult<MonthChanges> {
  const today = useToday();
  return useDatabaseQuery(['monthChanges', bookId, month, today], database =>
    getMonthChanges(database, bookId, month, today),
  );
}
