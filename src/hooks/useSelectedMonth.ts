import { useCallback } from 'react';
import { getMonthKey } from '../domain/dates';
import type { MonthKey } from '../domain/types';
import { useAppDispatch } from '../store/hooks';
import { setSelectedMonth } from '../store/slices/calendarSlice';
import { useFocusedSelector } from './useFocusedSelector';

/** Returns the month that the month screens share, and its setter. */
export function useSelectedMonth(): [MonthKey, (month: MonthKey) => void] {
  const dispatch = useAppDispatch();
  const selectedMonth = useFocusedSelector(state =>
    getMonthKey(state.calendar.selectedDate),
  );
  const selectMonth = useCallback(
    (month: MonthKey) => dispatch(setSelectedMonth(month)),
    [dispatch],
  );
  return [selectedMonth, selectMonth];
}
