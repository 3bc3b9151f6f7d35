import type { MonthKey } from '../../domain/types';
import { useDayTotals } from '../../hooks/useDayTotals';
import { useMonthEntries } from '../../hooks/useMonthEntries';
import { useMonthTotals } from '../../hooks/useMonthTotals';

interface MonthPreloaderProps {
  bookId: string;
  month: MonthKey;
}

/**
 * Keeps `month` in the query cache. A step to a cached month recycles the
 * list's rows, whereas a loading state would unmount them.
 */
export function MonthPreloader({ bookId, month }: MonthPreloaderProps): null {
  useMonthEntries(bookId, month);
  useDayTotals(bookId, month);
  useMonthTotals(bookId, month);
  return null;
}
