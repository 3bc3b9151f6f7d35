/** Folds case, width, padding and punctuation: " Transfer-Out" is "transfer out". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.,:*?/()[\]"]+|\b-\b/g, ' ')
    .trim();
}

/** Splits a comma-separated table of keywords and normalizes each. */
export function parseKeywords(list: string): string[] {
  return list.split(',').map(normalizeKeyword);
}
