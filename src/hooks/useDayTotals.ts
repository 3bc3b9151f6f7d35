import type { UseQueryResult } from '@tanstack/react-query';
import { getDayTotals } from '../database/totals';
import type { DayTotals, MonthKey } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDayTotals(
  bookId: string,
  month: MonthKey,
): UseQueryResult<DayTotals[]> {
  return useDatabaseQuery(['dayTotals', bookId, month], database =>
    getDayTotals(database, bookId, month),
  );
}
