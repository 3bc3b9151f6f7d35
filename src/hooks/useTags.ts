import type { UseQueryResult } from '@tanstack/react-query';
import { listTags } from '../database/tags';
import type { Tag } from '../domain/types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTags(): UseQueryResult<Tag[]> {
  return useDatabaseQuery(['tags'], listTags);
}
