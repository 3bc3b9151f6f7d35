import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getTagReferences,
  type TagReferences,
} from '../database/tagReferences';
import { deleteTag, mergeTags, renameTag } from '../database/tags';
import type { Tag } from '../domain/types';
import { runWithAutomaticBackup } from '../services/backup/automaticBackups';
import { applyTagChange } from '../store/events';
import { useAppDispatch } from '../store/hooks';
import { useDatabaseQuery } from './useDatabaseQuery';
import {
  useProgressMutation,
  type ProgressMutation,
} from './useProgressMutation';
import { useDatabase, useServiceContext } from './useServiceContext';

export interface TagMerge {
  sourceTag: Tag;
  targetTag: Tag;
}

/** Not cached, so that a dialog never opens with outdated counts. */
export function useTagReferences(
  tagId: string,
  targetTagId: string | null,
): UseQueryResult<TagReferences> {
  return useDatabaseQuery(
    ['tagReferences', tagId, targetTagId],
    database => getTagReferences(database, tagId, targetTagId),
    { gcTime: 0 },
  );
}

export function useRenameTag(): UseMutationResult<
  void,
  Error,
  { tag: Tag; newName: string }
> {
  const database = useDatabase();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: ({ tag, newName }) => renameTag(database, tag.id, newName),
    onSuccess: (_, { tag, newName }) =>
      dispatch(applyTagChange({ oldName: tag.name, newName })),
  });
}

export function useMergeTags(): ProgressMutation<void, TagMerge> {
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  return useProgressMutation(async (onProgress, { sourceTag, targetTag }) => {
    await runWithAutomaticBackup(
      context,
      'tagMerge',
      () => mergeTags(context.database, sourceTag.id, targetTag.id),
      { onProgress },
    );
    dispatch(
      applyTagChange({ oldName: sourceTag.name, newName: targetTag.name }),
    );
  });
}

export function useDeleteTag(): ProgressMutation<void, Tag> {
  const context = useServiceContext();
  const dispatch = useAppDispatch();
  return useProgressMutation(async (onProgress, tag) => {
    await runWithAutomaticBackup(
      context,
      'tagDelete',
      () => deleteTag(context.database, tag.id),
      { onProgress },
    );
    dispatch(applyTagChange({ oldName: tag.name, newName: null }));
  });
}
