import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Database } from '../database/database';
import { DATABASE_QUERY_PREFIX } from './queryClient';
import { useDatabase } from './useServiceContext';

/** False inside a screen that is mounted but hidden. */
export const ScreenFocusContext = createContext(true);

/**
 * Runs `readData` again after every commit. In a hidden screen, it runs only
 * when the screen is shown again.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'gcTime' | 'placeholderData' | 'structuralSharing'
  >,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_PREFIX, ...queryKey],
    queryFn: () => readData(database),
    subscribed: useContext(ScreenFocusContext),
    ...options,
  });
}
