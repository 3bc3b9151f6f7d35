import type { UseQueryResult } from '@tanstack/react-query';
import { getMonthTotals } from '../database/totals';
import type { MonthKey, Totals } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useMonthTotals(
  bookId: string,
  month: MonthKey,
): UseQueryResult<Totals> {
  return useDatabaseQuery(['monthTotals', bookId, month], database =>
    getMonthTotals(database, bookId, month),
  );
}
