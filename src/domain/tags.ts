import { countCodePoints } from './text';

export const MAX_TAG_LENGTH = 20;
export const MAX_TAGS_PER_ENTRY = 10;

/**
 * The body of a regular expression character class. Hindi, Thai and Tamil
 * need combining marks (\p{M}); Persian needs U+200C.
 */
export const TAG_CHARACTERS = '\\p{L}\\p{N}\\p{M}_\\u200C';

const INVALID_CHARACTER_PATTERN = new RegExp(`[^${TAG_CHARACTERS}]`, 'u');

export type TagNameError =
  | { reason: 'empty' }
  | { reason: 'tooLong' }
  | { reason: 'invalidCharacter'; character: string };

/**
 * Returns the stored form of a typed tag, without validating it. Lowercasing
 * can produce a composable sequence; the second NFKC pass keeps this function
 * idempotent.
 */
export function normalizeTagName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .normalize('NFKC')
    .replace(/^[\s#]+/, '')
    .trimEnd();
}

/** Returns null when the normalized `name` is a valid tag name. */
export function validateTagName(name: string): TagNameError | null {
  if (name === '') {
    return { reason: 'empty' };
  }
  const invalidMatch = INVALID_CHARACTER_PATTERN.exec(name);
  if (invalidMatch) {
    return { reason: 'invalidCharacter', character: invalidMatch[0] };
  }
  return countCodePoints(name) > MAX_TAG_LENGTH ? { reason: 'tooLong' } : null;
}

export function formatTag(name: string): string {
  return `#${name}`;
}
