import { useCallback } from 'react';
import type { EntryType, Frequency, LocalDate } from '../domain/types';
import { useAppDispatch } from '../store/hooks';
import { openEntryEditor } from '../store/slices/entryEditorSlice';
import { useCurrentBook } from './useBooks';
import { useToday } from './useToday';

type OpenNewEntry = (defaults?: {
  type?: EntryType;
  date?: LocalDate;
  frequency?: Frequency;
}) => void;

/** Returns a function that opens the entry editor on the current book. */
export function useOpenNewEntry(): OpenNewEntry {
  const dispatch = useAppDispatch();
  const bookId = useCurrentBook().id;
  const today = useToday();
  return useCallback(
    ({ type, date, frequency } = {}) =>
      dispatch(
        openEntryEditor({
          kind: 'newEntry',
          bookId,
          type,
          // Without a date, the editor follows today past midnight.
          date: date === today ? undefined : date,
          frequency,
        }),
      ),
    [bookId, dispatch, today],
  );
}
