import type { TFunction } from 'i18next';
import { formatTag } from '../domain/tags';

/** Returns "#food", or "(untagged)" when `tagName` is null. */
export function getTagLabel(t: TFunction, tagName: string | null): string {
  return tagName === null ? t('common.untagged') : formatTag(tagName);
}
