import { normalizeTagName } from '../../domain/tags';
import { normalizeSearchText } from '../../domain/text';
import type { Tag } from '../../domain/types';
import type { Formatter } from '../../locales/localization';

export type TagSortOrder = 'usage' | 'name';

/** Tags with equal usage counts are ordered by name. */
export function sortTags(
  tags: Tag[],
  sortOrder: TagSortOrder,
  compareText: Formatter['compareText'],
): Tag[] {
  return [...tags].sort((first, second) =>
    sortOrder === 'usage' && first.usageCount !== second.usageCount
      ? second.usageCount - first.usageCount
      : compareText(first.name, second.name),
  );
}

/** Matches `searchText` anywhere in a name, with or without a leading "#". */
export function filterTags(tags: Tag[], searchText: string): Tag[] {
  const query = normalizeSearchText(normalizeTagName(searchText));
  return query === ''
    ? tags
    : tags.filter(tag => normalizeSearchText(tag.name).includes(query));
}
