import {
  MAX_TAGS_PER_ENTRY,
  normalizeTagName,
  TAG_CHARACTERS,
  validateTagName,
  type TagNameError,
} from './tags';

export type TagTextError = TagNameError | { reason: 'tooMany' };

interface TagTextResult {
  tagNames: string[];
  /** When set, `tagNames` must not be stored. */
  error: TagTextError | null;
}

const SEPARATOR_PATTERN = /[\s,;#、،]+/;

/**
 * The lookbehind skips URL fragments; it allows letters of scripts that are
 * written without spaces. The lookahead skips hyphenated words.
 */
const NOTE_TAGS_PATTERN = new RegExp(
  `(?<![a-z0-9/])(?:#[${TAG_CHARACTERS}]+)+(?!-?[${TAG_CHARACTERS}])`,
  'giu',
);

export function mergeTagNames(first: string[], second: string[]): string[] {
  return Array.from(new Set([...first, ...second]));
}

/** Returns the distinct normalized words of `text`, without validating them. */
export function splitTagText(text: string): string[] {
  const words = normalizeTagName(text).split(SEPARATOR_PATTERN);
  return Array.from(new Set(words)).filter(word => word !== '');
}

/** Separates the normalized word that is being typed from the earlier text. */
export function splitLastWord(text: string): {
  precedingText: string;
  lastWord: string;
} {
  const words = text.normalize('NFKC').split(SEPARATOR_PATTERN);
  return {
    precedingText: words.slice(0, -1).join(' '),
    lastWord: normalizeTagName(words[words.length - 1]),
  };
}

/**
 * Full-width punctuation does not count, because a Japanese input method
 * keeps it inside an unfinished composition.
 */
export function endsWithTagSeparator(text: string): boolean {
  return /[ \u00A0\u3000\t\n,;]$/.test(text);
}

/** Returns `tagNames` followed by the tags in typed or pasted `text`. */
export function appendTagText(tagNames: string[], text: string): TagTextResult {
  const newNames = splitTagText(text);
  const mergedNames = mergeTagNames(tagNames, newNames);
  const nameError = newNames.map(validateTagName).find(error => error !== null);
  const isOverLimit = mergedNames.length > MAX_TAGS_PER_ENTRY;
  return {
    tagNames: mergedNames,
    error: nameError ?? (isOverLimit ? { reason: 'tooMany' } : null),
  };
}

/** Returns the valid #tags in `note`. A number such as "#1042" is not one. */
export function extractNoteTags(note: string): string[] {
  const matches = note.normalize('NFKC').match(NOTE_TAGS_PATTERN) ?? [];
  return splitTagText(matches.join(' ')).filter(
    name => validateTagName(name) === null && !/^\d+$/.test(name),
  );
}
