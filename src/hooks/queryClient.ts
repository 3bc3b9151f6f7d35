import { QueryClient } from '@tanstack/react-query';
import type { Database } from '../database/database';

/** Every commit invalidates the queries whose key starts with this value. */
export const DATABASE_QUERY_PREFIX = 'database';

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  database.addCommitListener(async () => {
    const filter = { queryKey: [DATABASE_QUERY_PREFIX] };
    // Invalidation alone keeps a first fetch that started before the commit.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  });
  return queryClient;
}
