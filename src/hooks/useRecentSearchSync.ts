import { useEffect, useState } from 'react';
import { logError } from '../platform/logError';
import {
  loadRecentSearches,
  saveRecentSearches,
} from '../services/recentSearches';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { setRecentFilters } from '../store/slices/searchSlice';
import { usePlatform } from './useServiceContext';

/** Loads the recent searches at launch, then stores each change to them. */
export function useRecentSearchSync(): void {
  const { flags } = usePlatform();
  const dispatch = useAppDispatch();
  const recentFilters = useAppSelector(state => state.search.recentFilters);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    loadRecentSearches(flags)
      .then(filters => dispatch(setRecentFilters(filters)))
      .catch(error => logError('Loading recent searches', error))
      .finally(() => setIsLoaded(true));
  }, [dispatch, flags]);

  useEffect(() => {
    if (isLoaded) {
      saveRecentSearches(flags, recentFilters).catch(error =>
        logError('Saving recent searches', error),
      );
    }
  }, [flags, isLoaded, recentFilters]);
}
