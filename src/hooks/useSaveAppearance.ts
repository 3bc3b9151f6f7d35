import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Appearance } from '../domain/types';
import { saveAppearance } from '../services/appearance';
import { useAppDispatch } from '../store/hooks';
import { setAppearance } from '../store/slices/preferencesSlice';
import { usePlatform } from './useServiceContext';

export function useSaveAppearance(): UseMutationResult<
  void,
  Error,
  Appearance
> {
  const { flags } = usePlatform();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: appearance => saveAppearance(flags, appearance),
    onSuccess: (_, appearance) => dispatch(setAppearance(appearance)),
  });
}
