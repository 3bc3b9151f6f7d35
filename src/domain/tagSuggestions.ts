import { normalizeSearchText } from './text';
import type { Tag } from './types';

/** Decomposition lets "cafe" match "café", and "시" match "식비". */
function toMatchKey(text: string): string {
  return normalizeSearchText(text).normalize('NFD');
}

/**
 * Returns the `tags` that start with `query`, then those that contain it. Each
 * group is ordered by usage.
 */
export function rankTagSuggestions(tags: Tag[], query: string): Tag[] {
  const queryKey = toMatchKey(query);
  return tags
    .map(tag => ({ tag, matchIndex: toMatchKey(tag.name).indexOf(queryKey) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort(
      (first, second) =>
        Math.sign(first.matchIndex) - Math.sign(second.matchIndex) ||
        second.tag.usageCount - first.tag.usageCount,
    )
    .map(({ tag }) => tag);
}
