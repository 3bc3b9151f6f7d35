import { normalizeSearchText } from '../../domain/text';

/** A base character with its combining marks, which normalize together. */
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

/**
 * Splits `text` around the first match of `searchText`, or returns null. It
 * compares normalized text, whose length can differ from the original's.
 */
export function splitAtMatch(
  text: string,
  searchText: string,
): [prefix: string, match: string, suffix: string] | null {
  const query = normalizeSearchText(searchText.trim());
  if (query === '') {
    return null;
  }
  let normalizedText = '';
  const sourceRanges: { start: number; end: number }[] = [];
  let start = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    const end = start + character.length;
    normalizedText += normalizeSearchText(character);
    while (sourceRanges.length < normalizedText.length) {
      sourceRanges.push({ start, end });
    }
    start = end;
  }
  const matchIndex = normalizedText.indexOf(query);
  if (matchIndex === -1) {
    return null;
  }
  const matchStart = sourceRanges[matchIndex].start;
  const matchEnd = sourceRanges[matchIndex + query.length - 1].end;
  return [
    text.slice(0, matchStart),
    text.slice(matchStart, matchEnd),
    text.slice(matchEnd),
  ];
}
