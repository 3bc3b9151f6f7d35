import { useCallback } from 'react';
import type { Frequency, LocalDate } from '../domain/types';
import { useAppDispatch } from '../store/hooks';
import { openEntryEditor } from '../store/slices/entryEditorSlice';
import { useCurrentBook } from './useBooks';

type OpenNewEntry = (defaults?: {
  date?: LocalDate;
  frequency?: Frequency;
}) => void;

/** Returns a function that opens the entry editor on the current book. */
export function useOpenNewEntry(): OpenNewEntry {
  const dispatch = useAppDispatch();
  const bookId = useCurrentBook().id;
  return useCallback(
    defaults =>
      dispatch(openEntryEditor({ kind: 'newEntry', bookId, ...defaults })),
    [bookId, dispatch],
  );
}
