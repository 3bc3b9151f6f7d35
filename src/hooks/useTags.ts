import type { UseQueryResult } from '@tanstack/react-query';
import { listTags } from '../database/tags';
import type { Tag } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(isEnabled: boolean = true): UseQueryResult<Tag[]> {
  return useDatabaseQuery(['tags'], listTags, { enabled: isEnabled });
}
