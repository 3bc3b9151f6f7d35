import { useEffect } from 'react';
import { toLocalDate } from '../domain/dates';
import type { LocalDate } from '../domain/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setToday } from '../store/slices/calendarSlice';
import { usePlatform } from './useServiceContext';

const MINUTE_MS = 60_000;

export function useToday(): LocalDate {
  return useAppSelector(state => state.calendar.today);
}

/**
 * Updates today's date on foreground and at the start of every minute, which
 * covers midnight and a change of the clock or time zone.
 */
export function useTodaySync(): void {
  const { clock, lifecycle } = usePlatform();
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function updateToday(): void {
      const now = clock.getNow();
      dispatch(setToday(toLocalDate(now)));
      clearTimeout(timeout);
      timeout = setTimeout(
        updateToday,
        MINUTE_MS - (now.getTime() % MINUTE_MS),
      );
    }
    updateToday();
    const unsubscribe = lifecycle.addListener(updateToday);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, dispatch, lifecycle]);
}
