import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveEntry, type EntryInput } from '../database/entries';
import { useDatabase } from './useServiceContext';

export function useSaveEntry(): UseMutationResult<void, Error, EntryInput> {
  const database = useDatabase();
  return useMutation({ mutationFn: entry => saveEntry(database, entry) });
}
