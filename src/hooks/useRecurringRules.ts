import type { UseQueryResult } from '@tanstack/react-query';
import { listRecurringRules } from '../database/recurringRules';
import type { RecurringRule } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useRecurringRules(
  bookId: string,
): UseQueryResult<RecurringRule[]> {
  return useDatabaseQuery(['recurringRules', bookId], database =>
    listRecurringRules(database, bookId),
  );
}
