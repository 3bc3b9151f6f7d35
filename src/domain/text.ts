export const MAX_NOTE_LENGTH = 200;
export const MAX_BOOK_NAME_LENGTH = 30;

/** Every length limit counts code points, as SQLite's `length()` does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join('');
}

/** The phone's SQLite binding truncates a string at its first U+0000. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/**
 * Folds width and letter case for note search. Converting to uppercase first
 * maps "ß" to "ss". The replacements undo the two lowercase mappings that
 * would break a substring match: final sigma, and "İ" to "i" + U+0307.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i');
}
