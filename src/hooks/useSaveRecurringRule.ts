import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  saveRecurringRule,
  type RuleEdit,
} from '../services/recurring/ruleChanges';
import { useServiceContext } from './useServiceContext';

export function useSaveRecurringRule(): UseMutationResult<
  void,
  Error,
  RuleEdit
> {
  const context = useServiceContext();
  return useMutation({ mutationFn: edit => saveRecurringRule(context, edit) });
}
