import type { ReactElement } from 'react';
import { LoadErrorState } from '../../../components/EmptyState/LoadErrorState';
import { SkeletonList } from '../../../components/Skeleton/SkeletonList';
import { TabScrollView } from '../../../components/TabScrollView/TabScrollView';
import {
  toSearchCriteria,
  type SearchFilter,
} from '../../../domain/searchFilter';
import { useCurrentBook } from '../../../hooks/useBooks';
import { useRetryFailedQueries } from '../../../hooks/useRetryFailedQueries';
import { useSearchResults } from '../../../hooks/useSearchResults';
import { NoMatchesState } from './NoMatchesState';
import { ResultList } from './ResultList';

interface SearchResultsProps {
  filter: SearchFilter;
  /** Delays the queries. */
  isTyping: boolean;
}

export function SearchResults({
  filter,
  isTyping,
}: SearchResultsProps): ReactElement {
  const criteria = toSearchCriteria(filter, useCurrentBook().id);
  const results = useSearchResults(criteria, !isTyping);
  const retryFailedQueries = useRetryFailedQueries();
  if (results.status === 'loaded' && results.summary.entryCount > 0) {
    return <ResultList criteria={criteria} results={results} />;
  }
  return (
    <TabScrollView>
      {results.status === 'loading' && <SkeletonList rowCount={5} />}
      {results.status === 'failed' && (
        <LoadErrorState onRetry={retryFailedQueries} />
      )}
      {results.status === 'loaded' && <NoMatchesState criteria={criteria} />}
    </TabScrollView>
  );
}
