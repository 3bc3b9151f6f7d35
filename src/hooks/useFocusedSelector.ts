import { useContext } from 'react';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { ScreenFocusContext } from './useDatabaseQuery';

/** In a hidden screen, returns the previous value instead of re-rendering. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useContext(ScreenFocusContext);
  return useAppSelector(
    selectValue,
    (previousValue, value) => !isFocused || previousValue === value,
  );
}
