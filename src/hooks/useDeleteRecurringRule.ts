import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteRecurringRule } from '../database/recurringRules';
import { useDatabase } from './useServiceContext';

export function useDeleteRecurringRule(): UseMutationResult<
  void,
  Error,
  string
> {
  const database = useDatabase();
  return useMutation({
    mutationFn: ruleId => deleteRecurringRule(database, ruleId),
  });
}
