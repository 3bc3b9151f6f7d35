import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconIllustration } from '../../components/EmptyState/IconIllustration';
import { LoadErrorState } from '../../components/EmptyState/LoadErrorState';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { TabScrollView } from '../../components/TabScrollView/TabScrollView';
import { useCurrentBook } from '../../hooks/useBooks';
import { useBookTagCounts } from '../../hooks/useBookTagCounts';
import { useOpenNewEntry } from '../../hooks/useOpenNewEntry';
import { MostUsedTags } from './MostUsedTags';
import { RecentSearches } from './RecentSearches';

/** The content of the screen while the filter is empty. */
export function SearchStart(): ReactElement {
  const { t } = useTranslation();
  const openNewEntry = useOpenNewEntry();
  const { data, isError, refetch } = useBookTagCounts(useCurrentBook().id);

  function renderContent(): ReactElement {
    if (isError) {
      return <LoadErrorState onRetry={refetch} />;
    }
    if (!data) {
      return <SkeletonList rowCount={3} />;
    }
    if (data.tagCounts.length === 0) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="magnify" tint="violet" />}
          title={t('search.emptyBookTitle')}
          hint={t('search.emptyBookHint')}
          action={{
            label: t('common.addEntry'),
            icon: 'plus',
            onPress: openNewEntry,
          }}
        />
      );
    }
    return (
      <>
        <MostUsedTags {...data} />
        <RecentSearches />
      </>
    );
  }

  return <TabScrollView>{renderContent()}</TabScrollView>;
}
