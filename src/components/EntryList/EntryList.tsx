import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import Animated, { type ScrollHandlerProcessed } from 'react-native-reanimated';
import type { Book, Entry } from '../../domain/types';
import { useBooks } from '../../hooks/useBooks';
import { useTabBarLayout } from '../../styles/layout';
import { EntryCell } from './EntryCell';
import { HeadingCell } from './HeadingCell';
import { flattenSections, type EntrySection, type ListItem } from './listItems';
import { useStyles } from './styles';
import { useDeleteWithUndo } from './useDeleteWithUndo';
import { useListHandle, type EntryListHandle } from './useListHandle';
import { useSavedEntryReveal } from './useSavedEntryReveal';

interface EntryListProps {
  sections: EntrySection[];
  /** `header` and `empty` span the screen's width, without margins. */
  header?: ReactElement;
  empty?: ReactElement;
  /** Returns the text under an entry's amount. */
  getCaption?: (entry: Entry, book: Book) => string;
  /** Draws the book's colour after each caption. */
  hasBookDots?: boolean;
  searchText?: string;
  /** A change of this value scrolls to the top. */
  scrollResetKey?: string;
  /** The height that a fixed header covers at the top of the list. */
  topInset?: number;
  onEndReached?: () => void;
  onScroll?: ScrollHandlerProcessed;
  ref?: Ref<EntryListHandle>;
}

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<ListItem>);

/** Anchoring would hide an entry that is inserted above the first row. */
const SCROLL_ANCHORING = { disabled: true };

function getItemKey(item: ListItem): string {
  return item.key;
}

function getItemKind(item: ListItem): string {
  return item.kind;
}

/** The virtualized list of a tab screen. Rows open the editor or delete. */
export function EntryList({
  sections,
  header,
  empty,
  getCaption,
  hasBookDots,
  searchText,
  scrollResetKey,
  topInset = 0,
  onEndReached,
  onScroll,
  ref,
}: EntryListProps): ReactElement {
  const styles = useStyles();
  const books = useBooks();
  const { listBottomPadding } = useTabBarLayout();
  const deleteWithUndo = useDeleteWithUndo();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);
  const items = useMemo(
    () => flattenSections(sections, books),
    [books, sections],
  );
  const savedEntryId = useSavedEntryReveal(listRef, items, topInset);
  useListHandle(ref, listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
    setSwipedEntryId(null);
  }, [scrollResetKey]);

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.kind === 'heading') {
      return <HeadingCell {...item.heading} />;
    }
    const { entry, book } = item.row;
    return (
      <EntryCell
        {...item.row}
        caption={getCaption?.(entry, book)}
        bookColor={hasBookDots ? book.color : undefined}
        searchText={searchText}
        isHighlighted={entry.id === savedEntryId}
        isSwiped={entry.id === swipedEntryId}
        onChangeSwipedEntry={setSwipedEntryId}
        onDelete={deleteWithUndo}
      />
    );
  }

  return (
    <AnimatedFlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onEndReached={onEndReached}
      onScroll={onScroll}
      onScrollBeginDrag={() => setSwipedEntryId(null)}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: listBottomPadding },
      ]}
    />
  );
}
