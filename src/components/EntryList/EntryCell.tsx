import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAppDispatch } from '../../store/hooks';
import { openEntryEditor } from '../../store/slices/entryEditorSlice';
import { Divider } from '../Card/Card';
import { CardSlice } from '../CardSlice/CardSlice';
import {
  ENTRY_ROW_INSET,
  EntryRow,
  type EntryRowProps,
} from '../EntryRow/EntryRow';
import { DeleteAction } from './DeleteAction';
import type { EntryItem } from './listItems';
import { SavedHighlight } from './SavedHighlight';
import { useStyles } from './styles';
import type { DeleteWithUndo } from './useDeleteWithUndo';
import { useRowCollapse } from './useRowCollapse';
import { useSwipeGesture } from './useSwipeGesture';

interface EntryCellProps
  extends
    EntryItem,
    Pick<EntryRowProps, 'caption' | 'bookColor' | 'searchText'> {
  isHighlighted: boolean;
  isSwiped: boolean;
  onChangeSwipedEntry: (entryId: string | null) => void;
  onDelete: DeleteWithUndo;
}

export const EntryCell = memo(function SwipeableEntryCell({
  entry,
  book,
  isFirst,
  isLast,
  isHighlighted,
  isSwiped,
  onChangeSwipedEntry,
  onDelete,
  ...rowProps
}: EntryCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { swipeGesture, swipeStyle } = useSwipeGesture(
    entry.id,
    isSwiped,
    onChangeSwipedEntry,
  );
  const { collapseStyle, measureRow, collapseRow, expandRow } =
    useRowCollapse(entry);

  function openEntry(): void {
    // Releasing a swipe can also complete the press that started it.
    if (!isSwiped) {
      onChangeSwipedEntry(null);
      dispatch(openEntryEditor({ kind: 'entry', entry }));
    }
  }

  async function deleteRow(): Promise<void> {
    await collapseRow();
    onChangeSwipedEntry(null);
    const isDeleted = await onDelete(entry, book.currency);
    if (!isDeleted) {
      expandRow();
    }
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {isHighlighted && <SavedHighlight />}
      {isSwiped && <DeleteAction onPress={deleteRow} />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View
          onLayout={measureRow}
          style={[isSwiped && styles.swipedRow, swipeStyle, collapseStyle]}>
          <EntryRow
            {...rowProps}
            entry={entry}
            currency={book.currency}
            onPress={openEntry}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={event => {
              if (event.nativeEvent.actionName === 'delete') {
                deleteRow();
              }
            }}
          />
          {isSwiped && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onChangeSwipedEntry(null)}
              style={styles.overlay}
            />
          )}
          {!isLast && <Divider inset={ENTRY_ROW_INSET} />}
        </Animated.View>
      </GestureDetector>
    </CardSlice>
  );
});
