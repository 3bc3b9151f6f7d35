import type { FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenFocusContext } from '../../hooks/useDatabaseQuery';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearSavedEntryId } from '../../store/slices/entryEditorSlice';
import { useTabBarLayout } from '../../styles/layout';
import type { ListItem } from './listItems';

/** Covers the refetch after a save, the scroll and the highlight's fade. */
const REVEAL_DURATION_MS = 2500;

/**
 * Returns the saved entry's id for a short time after the editor has slid out.
 * An earlier scroll stalls that animation, and the returning focus reverts it.
 */
function useRecentlySavedId(): string | null {
  const savedEntryId = useAppSelector(({ entryEditor }) =>
    entryEditor.isSheetVisible ? null : entryEditor.savedEntryId,
  );
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (savedEntryId === null) {
      return undefined;
    }
    const timeout = setTimeout(
      () => dispatch(clearSavedEntryId()),
      REVEAL_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, savedEntryId]);
  return savedEntryId;
}

function isItemVisible(
  list: FlashListRef<ListItem>,
  index: number,
  topInset: number,
  bottomInset: number,
): boolean {
  const layout = list.getLayout(index);
  if (!layout) {
    return false;
  }
  const top =
    list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
  return (
    top >= topInset &&
    top + layout.height <= list.getWindowSize().height - bottomInset
  );
}

/** Scrolls a just-saved entry into view, and returns its id for highlighting. */
export function useSavedEntryReveal(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: ListItem[],
  topInset: number,
): string | null {
  const isFocused = useContext(ScreenFocusContext);
  const { coveredHeight } = useTabBarLayout();
  const animated = !useReducedMotion();
  const entryId = useRecentlySavedId();
  const index =
    entryId !== null && isFocused
      ? items.findIndex(item => item.key === entryId)
      : -1;
  useEffect(() => {
    const list = listRef.current;
    if (
      list &&
      index !== -1 &&
      !isItemVisible(list, index, topInset, coveredHeight)
    ) {
      list.scrollToIndex({ index, viewPosition: 0.5, animated });
    }
  }, [animated, coveredHeight, index, listRef, topInset]);
  return entryId;
}
