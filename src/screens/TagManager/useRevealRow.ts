import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { spacing } from '../../styles/tokens';

type LayoutListener = (event: LayoutChangeEvent) => void;

/**
 * Scrolls the row at `rowIndex` into view when it grows or when the keyboard
 * shrinks the list. A negative `rowIndex` disables the scrolling.
 */
export function useRevealRow<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  rowIndex: number,
): { onListLayout: LayoutListener; onRowLayout: LayoutListener } {
  const [listHeight, setListHeight] = useState(0);
  const [rowHeight, setRowHeight] = useState(0);

  useEffect(() => {
    const list = listRef.current;
    const rowLayout = rowIndex < 0 ? undefined : list?.getLayout(rowIndex);
    if (!list || !rowLayout) {
      return;
    }
    const rowBottom = list.getFirstItemOffset() + rowLayout.y + rowHeight;
    const offset = rowBottom + spacing.sm - listHeight;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: true });
    }
  }, [listHeight, listRef, rowHeight, rowIndex]);

  return {
    onListLayout: event => setListHeight(event.nativeEvent.layout.height),
    onRowLayout: event => setRowHeight(event.nativeEvent.layout.height),
  };
}
