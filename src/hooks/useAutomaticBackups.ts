import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import {
  listAutomaticBackups,
  type AutomaticBackup,
} from '../services/backup/automaticBackupFiles';
import { DATABASE_QUERY_PREFIX } from './queryClient';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlatform } from './useServiceContext';

const QUERY_NAME = 'automaticBackups';

export function useAutomaticBackups(): UseQueryResult<AutomaticBackup[]> {
  const { fileSystem } = usePlatform();
  // Not cached between visits, because pruning follows the commit.
  return useDatabaseQuery(
    [QUERY_NAME],
    () => listAutomaticBackups(fileSystem),
    {
      gcTime: 0,
    },
  );
}

/** For a backup that no commit follows. */
export function invalidateAutomaticBackups(
  queryClient: QueryClient,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [DATABASE_QUERY_PREFIX, QUERY_NAME],
  });
}
