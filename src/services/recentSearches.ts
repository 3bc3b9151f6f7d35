import { EMPTY_FILTER, type SearchFilter } from '../domain/searchFilter';
import type { FlagStorage } from '../platform/device';

const RECENT_SEARCHES_KEY = 'recentSearches';

export async function loadRecentSearches(
  flags: FlagStorage,
): Promise<SearchFilter[]> {
  const json = await flags.getItem(RECENT_SEARCHES_KEY);
  const storedFilters: Partial<SearchFilter>[] = JSON.parse(json ?? '[]');
  return storedFilters.map(filter => ({ ...EMPTY_FILTER, ...filter }));
}

export function saveRecentSearches(
  flags: FlagStorage,
  filters: SearchFilter[],
): Promise<void> {
  return flags.setItem(RECENT_SEARCHES_KEY, JSON.stringify(filters));
}
