import { parseAmountCell } from './cells/amountCell';
import { createDateParser } from './cells/dateCell';
import type { ColumnRole, CsvColumn } from './types';
import { listCurrencyCodes } from './vocabulary/currencySymbols';
import { normalizeKeyword } from './vocabulary/keywords';
import {
  CASH_WORDS,
  FLAGS_BY_WORD,
  ROW_TYPES_BY_WORD,
} from './vocabulary/typeWords';

/** A "type" column with more unknown words than this holds something else. */
const MAX_UNKNOWN_TYPE_WORDS = 4;

/** False when `values` contradict the role that the header name suggests. */
export function canHoldRole(values: string[], role: ColumnRole): boolean {
  switch (role) {
    case 'date':
      return values.some(value => /\d/.test(value));
    case 'expenseAmount':
    case 'incomeAmount':
      return values.some(parseAmountCell) || !values.some(hasLetter);
    case 'incomeFlag':
    case 'transferFlag':
    case 'excludedFlag':
      return values.some(value => FLAGS_BY_WORD.has(normalizeKeyword(value)));
    case 'type':
      return (
        !hasMisleadingTypeWords(values) &&
        (values.some(isTypeWord) ||
          new Set(values).size <= MAX_UNKNOWN_TYPE_WORDS)
      );
    case 'note':
      return values.length === 0 || !values.every(isTypeWord);
    case 'tags':
      // "Tag" is German for "day".
      return !isMajority(values, createDateParser());
    default:
      return true;
  }
}

/** True for "Credit" among payment methods, or "H" among category codes. */
function hasMisleadingTypeWords(values: string[]): boolean {
  return (
    values.some(value => CASH_WORDS.includes(normalizeKeyword(value))) ||
    (values.some(value => value.length === 1 && isTypeWord(value)) &&
      !values.every(isTypeWord))
  );
}

/** Under an unknown `name`, single letters may be people's initials. */
export function isTypeColumn(values: string[], name: string): boolean {
  return values.every(
    value => isTypeWord(value) && (name === '' || value.length > 1),
  );
}

export function isTextColumn(values: string[]): boolean {
  const parseDate = createDateParser();
  return isMajority(
    values,
    value =>
      hasLetter(value) &&
      !parseDate(value) &&
      !parseAmountCell(value) &&
      !isCurrencyMark(value),
  );
}

export function countDistinctValues(column: CsvColumn): number {
  return new Set(column.sampleValues).size;
}

export function isMajority(
  values: string[],
  isMatch: (value: string) => unknown,
): boolean {
  return values.filter(isMatch).length > values.length / 2;
}

function isTypeWord(value: string): boolean {
  return hasLetter(value) && ROW_TYPES_BY_WORD.has(normalizeKeyword(value));
}

export function isCurrencyMark(value: string): boolean {
  return listCurrencyCodes(value).length > 0;
}

function hasLetter(value: string): boolean {
  return /\p{L}/u.test(value);
}
