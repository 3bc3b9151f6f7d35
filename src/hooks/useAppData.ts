import { useSuspenseQuery, type QueryKey } from '@tanstack/react-query';
import { listBooks } from '../database/books';
import type { Database } from '../database/database';
import { getSettings } from '../database/settings';
import type { Book, Settings } from '../domain/types';
import { DATABASE_QUERY_PREFIX } from './queryClient';
import { useDatabase } from './useServiceContext';

/** Loaded before the first screen, so its hooks have no loading state. */
interface AppData {
  books: Book[];
  settings: Settings;
}

export function getAppDataQuery(database: Database): {
  queryKey: QueryKey;
  queryFn: () => Promise<AppData>;
} {
  return {
    queryKey: [DATABASE_QUERY_PREFIX, 'appData'],
    queryFn: async () => {
      const [books, settings] = await Promise.all([
        listBooks(database),
        getSettings(database),
      ]);
      return { books, settings };
    },
  };
}

export function useAppData<Selection>(
  select: (appData: AppData) => Selection,
): Selection {
  return useSuspenseQuery({ ...getAppDataQuery(useDatabase()), select }).data;
}
