import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, type Ref, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTabBarLayout } from '../../styles/layout';
import { size } from '../../styles/tokens';
import type { ListItem } from './listItems';

export interface EntryListHandle {
  /** Scrolls down if the list's header pushes the first row out of view. */
  scrollToFirstRow(): void;
}

const FIRST_ROW_BOTTOM = size.sectionHeaderHeight + size.entryRowMinHeight;

export function useListHandle(
  ref: Ref<EntryListHandle> | undefined,
  listRef: RefObject<FlashListRef<ListItem> | null>,
): void {
  const { listBottomPadding } = useTabBarLayout();
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => ({
    scrollToFirstRow() {
      const list = listRef.current;
      if (!list) {
        return;
      }
      const visibleHeight = list.getWindowSize().height - listBottomPadding;
      const offset =
        list.getFirstItemOffset() + FIRST_ROW_BOTTOM - visibleHeight;
      if (offset > list.getAbsoluteLastScrollOffset()) {
        list.scrollToOffset({ offset, animated });
      }
    },
  }));
}
