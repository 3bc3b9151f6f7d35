import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RecurringRule } from '../domain/types';
import {
  pauseRecurringRule,
  resumeRecurringRule,
} from '../services/recurring/ruleChanges';
import { useServiceContext } from './useServiceContext';

export function useToggleRulePause(): UseMutationResult<
  void,
  Error,
  RecurringRule
> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: ({ id, isPaused }) =>
      isPaused
        ? resumeRecurringRule(context, id)
        : pauseRecurringRule(context, id),
  });
}
