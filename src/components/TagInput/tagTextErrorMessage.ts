import type { TFunction } from 'i18next';
import { MAX_TAGS_PER_ENTRY } from '../../domain/tags';
import type { TagTextError } from '../../domain/tagText';
import { getTagErrorMessage } from '../../locales/tagErrorMessage';

export function getTagTextErrorMessage(
  t: TFunction,
  error: TagTextError,
): string {
  return error.reason === 'tooMany'
    ? t('editor.tooManyTags', { maxCount: MAX_TAGS_PER_ENTRY })
    : getTagErrorMessage(t, error);
}
