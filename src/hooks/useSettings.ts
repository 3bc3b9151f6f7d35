import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateSettings } from '../database/settings';
import type { Settings } from '../domain/types';
import { useAppData } from './useAppData';
import { useDatabase } from './useServiceContext';

export function useSettings(): Settings {
  return useAppData(appData => appData.settings);
}

export function useUpdateSettings(): UseMutationResult<
  void,
  Error,
  Partial<Settings>
> {
  const database = useDatabase();
  return useMutation({
    mutationFn: changes => updateSettings(database, changes),
  });
}
