import { useLayoutEffect } from 'react';
import { getCurrentBook } from '../domain/books';
import type { Book } from '../domain/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setCurrentBookId } from '../store/slices/preferencesSlice';
import { useAppData } from './useAppData';

export function useBooks(): Book[] {
  return useAppData(appData => appData.books);
}

export function useCurrentBook(): Book {
  const currentBookId = useAppSelector(
    state => state.preferences.currentBookId,
  );
  return getCurrentBook(useBooks(), currentBookId);
}

/** Switches the current book after any write of the `currentBookId` setting. */
export function useCurrentBookSync(): void {
  const dispatch = useAppDispatch();
  const currentBookId = useAppData(appData => appData.settings.currentBookId);
  useLayoutEffect(() => {
    dispatch(setCurrentBookId(currentBookId));
  }, [currentBookId, dispatch]);
}
