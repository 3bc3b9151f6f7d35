import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip/Chip';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { Icon } from '../../components/Icon/Icon';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { useTags } from '../../hooks/useTags';
import { size } from '../../styles/tokens';
import { useStyles } from './styles';
import { TagList } from './TagList';
import { filterTags, sortTags, type TagSortOrder } from './tagListOrder';
import { TagSearchField } from './TagSearchField';

export function TagManagerScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
  const sortLabel = t(`tagManager.sortOrders.${sortOrder}`);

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
        hasTags && (
          <Chip
            variant="header"
            label={sortLabel}
            accessibleName={t('tagManager.sortButton', { order: sortLabel })}
            leading={
              <Icon
                name="swap-vertical"
                size={size.iconSmall}
                color="textOnHeader"
              />
            }
            onPress={() =>
              setSortOrder(sortOrder === 'usage' ? 'name' : 'usage')
            }
            style={styles.sortChip}
          />
        )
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
