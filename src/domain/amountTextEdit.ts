import type { AmountKey } from './amountExpression';

const KEY_ALIASES: Record<string, AmountKey> = {
  ',': '.',
  '-': '−',
  '*': '×',
  '/': '÷',
};

function convertToKeys(text: string): AmountKey[] {
  return Array.from(
    text,
    character => KEY_ALIASES[character] ?? character,
  ).filter(key => /[\d.+−×÷]/.test(key));
}

/**
 * The last separator of `numberText` is a decimal separator, unless it differs
 * from `decimalSeparator` and the text reads as an integer in groups of three.
 */
function removeGrouping(numberText: string, decimalSeparator: string): string {
  const separators = numberText.replace(/\d/g, '');
  const groups = numberText.split(/\D/);
  const lastGroup = groups[groups.length - 1];
  const isGroupedInteger =
    lastGroup.length === 3 &&
    Number(groups[0]) > 0 &&
    separators !== decimalSeparator &&
    new Set(separators).size === 1;
  return separators === '' || isGroupedInteger
    ? groups.join('')
    : `${groups.slice(0, -1).join('')}.${lastGroup}`;
}

function getPasteKeys(text: string, decimalSeparator: string): AmountKey[] {
  const plainText = text
    .normalize('NFKC')
    // The full stop of a currency symbol such as "Rs." is not a separator.
    .replace(/\p{L}\./gu, '')
    .replace(/[\d.,]+/g, number => removeGrouping(number, decimalSeparator));
  return ['clear', ...convertToKeys(plainText)];
}

/** Returns null unless `longText` is `shortText` with one insertion. */
function findInsertion(shortText: string, longText: string): string | null {
  let startIndex = 0;
  while (
    startIndex < shortText.length &&
    shortText[startIndex] === longText[startIndex]
  ) {
    startIndex += 1;
  }
  const length = longText.length - shortText.length;
  return length > 0 && longText.endsWith(shortText.slice(startIndex))
    ? longText.slice(startIndex, startIndex + length)
    : null;
}

/**
 * Translates a change of the amount field's text, made by a hardware keyboard
 * or a paste, into keypad keys. A paste replaces the amount.
 */
export function getKeysForTextEdit(
  oldText: string,
  newText: string,
  decimalSeparator: string,
): AmountKey[] {
  if (findInsertion(newText, oldText)?.length === 1) {
    return ['backspace'];
  }
  const insertedText = findInsertion(oldText, newText);
  return insertedText?.length === 1
    ? convertToKeys(insertedText)
    : getPasteKeys(insertedText ?? newText, decimalSeparator);
}
