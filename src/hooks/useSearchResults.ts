import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useContext } from 'react';
import { SEARCH_PAGE_SIZE, searchEntries } from '../database/search';
import type { SearchCriteria } from '../domain/search';
import type { Entry } from '../domain/types';
import {
  getSearchSummary,
  type SearchSummary,
} from '../services/searchSummary';
import { DATABASE_QUERY_PREFIX } from './queryClient';
import { ScreenFocusContext, useDatabaseQuery } from './useDatabaseQuery';
import { useDatabase } from './useServiceContext';
import { useToday } from './useToday';

export interface LoadedSearchResults {
  status: 'loaded';
  summary: SearchSummary;
  entries: Entry[];
  loadNextPage: () => void;
}

type SearchResults = { status: 'loading' | 'failed' } | LoadedSearchResults;

function flattenPages({ pages }: InfiniteData<Entry[]>): Entry[] {
  return pages.flat();
}

/** Never returns the results of earlier `criteria`, even while disabled. */
export function useSearchResults(
  criteria: SearchCriteria,
  isEnabled: boolean,
): SearchResults {
  const database = useDatabase();
  const today = useToday();
  const summary = useDatabaseQuery(
    ['searchSummary', criteria, today],
    reader => getSearchSummary(reader, criteria, today),
    { enabled: isEnabled },
  );
  const entries = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_PREFIX, 'searchEntries', criteria],
    queryFn: ({ pageParam }) => searchEntries(database, criteria, pageParam),
    initialPageParam: null as Entry | null,
    getNextPageParam: page => page.at(SEARCH_PAGE_SIZE - 1),
    select: flattenPages,
    enabled: isEnabled,
    subscribed: useContext(ScreenFocusContext),
  });

  if (summary.isError || entries.isError) {
    return { status: 'failed' };
  }
  if (!summary.data || !entries.data) {
    return { status: 'loading' };
  }
  return {
    status: 'loaded',
    summary: summary.data,
    entries: entries.data,
    loadNextPage() {
      if (entries.hasNextPage) {
        // Cancelling a refetch would keep the pages from before a commit.
        entries.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
