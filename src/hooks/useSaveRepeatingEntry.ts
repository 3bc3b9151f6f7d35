import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  saveRepeatingEntry,
  type RepeatingEntry,
} from '../services/recurring/ruleChanges';
import { useServiceContext } from './useServiceContext';

export function useSaveRepeatingEntry(): UseMutationResult<
  void,
  Error,
  RepeatingEntry
> {
  const context = useServiceContext();
  return useMutation({
    mutationFn: repeatingEntry => saveRepeatingEntry(context, repeatingEntry),
  });
}
