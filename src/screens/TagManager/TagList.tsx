import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '../../components/Card/Card';
import { CardSlice } from '../../components/CardSlice/CardSlice';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import type { Tag } from '../../domain/types';
import type { TagMerge } from '../../hooks/useTagChanges';
import { useBottomPadding } from '../../styles/layout';
import { DeleteTagDialog } from './DeleteTagDialog';
import { MergeTagsDialog } from './MergeTagsDialog';
import { ROW_DIVIDER_INSET, useStyles } from './styles';
import { TagRenameRow } from './TagRenameRow';
import { TagRow } from './TagRow';
import { useRevealRow } from './useRevealRow';

interface TagListProps {
  allTags: Tag[];
  visibleTags: Tag[];
  /** A change of this value scrolls the list to its top. */
  scrollResetKey: string;
}

export function TagList({
  allTags,
  visibleTags,
  scrollResetKey,
}: TagListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  // The draft is held here because the list unmounts rows that scroll away.
  const [draft, setDraft] = useState<{ tagId: string; text: string } | null>(
    null,
  );
  const [pendingMerge, setPendingMerge] = useState<TagMerge | null>(null);
  const [tagToDelete, setTagToDelete] = useState<Tag | null>(null);
  const listRef = useRef<FlashListRef<Tag>>(null);
  const { onListLayout, onRowLayout } = useRevealRow(
    listRef,
    visibleTags.findIndex(tag => tag.id === draft?.tagId),
  );
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  const startRename = useCallback(
    (tag: Tag) => setDraft({ tagId: tag.id, text: tag.name }),
    [],
  );

  function renderRow({
    item: tag,
    index,
  }: ListRenderItemInfo<Tag>): ReactElement {
    const isLast = index === visibleTags.length - 1;
    return (
      <CardSlice isFirst={index === 0} isLast={isLast}>
        {tag.id === draft?.tagId ? (
          <View key={tag.id} onLayout={onRowLayout}>
            <TagRenameRow
              tag={tag}
              allTags={allTags}
              text={draft.text}
              onChangeText={text => setDraft({ tagId: tag.id, text })}
              onMerge={targetTag =>
                setPendingMerge({ sourceTag: tag, targetTag })
              }
              onClose={() => setDraft(null)}
            />
          </View>
        ) : (
          <TagRow tag={tag} onRename={startRename} onDelete={setTagToDelete} />
        )}
        {!isLast && <Divider inset={ROW_DIVIDER_INSET} />}
      </CardSlice>
    );
  }

  return (
    <View style={styles.fill} onLayout={onListLayout}>
      <FlashList
        ref={listRef}
        data={visibleTags}
        keyExtractor={tag => tag.id}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.listContent, { paddingBottom }]}
        ListEmptyComponent={
          <EmptyState
            title={t('tagManager.noMatchTitle')}
            hint={t('tagManager.noMatchHint')}
          />
        }
      />
      {pendingMerge && (
        <MergeTagsDialog
          {...pendingMerge}
          onClose={() => setPendingMerge(null)}
        />
      )}
      {tagToDelete && (
        <DeleteTagDialog
          tag={tagToDelete}
          onClose={() => setTagToDelete(null)}
        />
      )}
    </View>
  );
}
