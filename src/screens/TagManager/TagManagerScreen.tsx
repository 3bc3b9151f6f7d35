import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useTags } from '../../hooks/useTags';
import { SortButton } from './SortButton';
import { TagList } from './TagList';
import { filterTags, sortTags, type TagSortOrder } from './tagListOrder';
import { TagSearchField } from './TagSearchField';

export function TagManagerScreen(): ReactElement {
  const { t } = useTranslation();
  const { compareText } = useFormatter();
  const openNewEntry = useOpenNewEntry();
  const { data: tags, isError, refetch } = useTags();
  const [sortOrder, setSortOrder] = useState<TagSortOrder>('usage');
  const [searchText, setSearchText] = useState('');
  const sortedTags = useMemo(
    () => sortTags(tags ?? [], sortOrder, compareText),
    [compareText, sortOrder, tags],
  );
  const hasTags = sortedTags.length > 0;

  function renderContent(): ReactElement {
    if (isError) {
      return (
        <LoadErrorState title={t('tagManager.loadError')} onRetry={refetch} />
      );
    }
    if (!tags) {
      return <SkeletonList rowCount={6} />;
    }
    if (!hasTags) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="pound" tint="violet" />}
          title={t('tagManager.emptyTitle')}
          hint={t('tagManager.emptyHint')}
          action={{
            label: t('common.addEntry'),
            icon: 'plus',
            onPress: openNewEntry,
          }}
        />
      );
    }
    return (
      <TagList
        allTags={sortedTags}
        visibleTags={filterTags(sortedTags, searchText)}
        scrollResetKey={`${sortOrder} ${searchText}`}
      />
    );
  }

  return (
    <StackScreen
      title={t('settings.tagManager')}
      isScrollable={!hasTags}
      headerTrailing={
        hasTags && <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
      }
      headerContent={
        (hasTags || searchText !== '') && (
          <TagSearchField
            tagCount={sortedTags.length}
            text={searchText}
            onChangeText={setSearchText}
          />
        )
      }>
      {renderContent()}
    </StackScreen>
  );
}
