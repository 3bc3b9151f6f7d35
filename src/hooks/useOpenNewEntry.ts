import { useCallback } from 'react';
import type { Frequency, LocalDate } from '../domain/types';
import { useAppDispatch } from '../store/hooks';
import { openEntryEditor } from '../store/slices/entryEditorSlice';
import { useCurrentBook } from './useBooks';
import { useToday } from './useToday';

type OpenNewEntry = (defaults?: {
  date?: LocalDate;
  frequency?: Frequency;
}) => void;

/** Returns a function that opens the entry editor on the current book. */
export function useOpenNewEntry(): OpenNewEntry {
  const dispatch = useAppDispatch();
  const bookId = useCurrentBook().id;
  const today = useToday();
  return useCallback(
    ({ date, frequency } = {}) =>
      dispatch(
        openEntryEditor({
          kind: 'newEntry',
          bookId,
          // Without a date, the editor follows today past midnight.
          date: date === today ? undefined : date,
          frequency,
        }),
      ),
    [bookId, dispatch, today],
  );
}
