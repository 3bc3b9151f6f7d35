import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteBudget,
  listBudgetProgress,
  listMonthSpending,
  saveBudget,
} from '../database/budgets';
import type { BudgetProgress, Spending } from '../domain/budgets';
import type { Budget, MonthKey } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabase } from './useServiceContext';

/** While `month` loads, returns the same book's previous result. */
export function useBudgetProgress(
  bookId: string,
  month: MonthKey,
): UseQueryResult<BudgetProgress[]> {
  return useDatabaseQuery(
    ['budgetProgress', bookId, month],
    database => listBudgetProgress(database, bookId, month),
    {
      placeholderData: previousBudgets =>
        previousBudgets?.every(budget => budget.bookId === bookId)
          ? previousBudgets
          : undefined,
    },
  );
}

export function useMonthSpending(
  bookId: string,
  month: MonthKey,
): UseQueryResult<Spending[]> {
  return useDatabaseQuery(['monthSpending', bookId, month], database =>
    listMonthSpending(database, bookId, month),
  );
}

export function useSaveBudget(): UseMutationResult<void, Error, Budget> {
  const database = useDatabase();
  return useMutation({ mutationFn: budget => saveBudget(database, budget) });
}

export function useDeleteBudget(): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  return useMutation({
    mutationFn: budgetId => deleteBudget(database, budgetId),
  });
}
