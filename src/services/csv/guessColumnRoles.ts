import { parseAmountCell } from './cells/amountCell';
import { createDateParser } from './cells/dateCell';
import { parseHeaderCell } from './cells/headerCell';
import {
  assignColumnRole,
  findMissingRole,
  REPEATABLE_ROLES,
} from './columnRoles';
import { isOwnExport } from './csvFormat';
import type { ColumnRole, CsvColumn } from './types';
import { COLUMN_NAMES } from './vocabulary/columnNames';
import { listCurrencyCodes } from './vocabulary/currencySymbols';
import { normalizeKeyword } from './vocabulary/keywords';
import { FLAGS_BY_WORD, ROW_TYPES_BY_WORD } from './vocabulary/typeWords';

/** A "type" column with more unknown words than this holds something else. */
const MAX_UNKNOWN_TYPE_WORDS = 4;

/** Flags come first, since "income" can also name an amount column. */
const NAMED_ROLES: ColumnRole[] = [
  'incomeFlag',
  'transferFlag',
  'excludedFlag',
  'date',
  'expenseAmount',
  'incomeAmount',
  'amount',
  'type',
  'currency',
  'note',
  'tags',
];

/** Assigns roles by header name, then fills the gaps from the values. */
export function guessColumnRoles(columns: CsvColumn[]): ColumnRole[] {
  const keywords = columns.map(column => parseHeaderCell(column.name).keyword);
  let roles = keywords.map((keyword): ColumnRole =>
    keyword === 'book' && isOwnExport(columns) ? 'book' : 'ignore',
  );
  for (const role of NAMED_ROLES) {
    const indexes = COLUMN_NAMES[role]
      .flatMap(name =>
        [...keywords.keys()].filter(index => keywords[index] === name),
      )
      .filter(index => roles[index] === 'ignore')
      .filter(index => canHoldRole(columns[index].sampleValues, role));
    const maxCount = REPEATABLE_ROLES.includes(role) ? indexes.length : 1;
    if (!isRedundantRole(role, roles)) {
      for (const index of indexes.slice(0, maxCount)) {
        roles = assignColumnRole(roles, index, role);
      }
    }
  }
  const unknownIndexes = [...keywords.keys()].filter(
    index => !COLUMN_NAMES.ignore.includes(keywords[index]),
  );
  return assignRolesByValues(columns, roles, unknownIndexes);
}

function isRedundantRole(role: ColumnRole, roles: ColumnRole[]): boolean {
  if (role === 'amount') {
    return roles.includes('expenseAmount') && roles.includes('incomeAmount');
  }
  return role === 'type' && roles.includes('incomeFlag');
}

/** False when `values` contradict the role that the header name suggests. */
function canHoldRole(values: string[], role: ColumnRole): boolean {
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
        values.some(isTypeWord) ||
        new Set(values).size <= MAX_UNKNOWN_TYPE_WORDS
      );
    case 'note':
      return values.length === 0 || !values.every(isTypeWord);
    default:
      return true;
  }
}

function assignRolesByValues(
  columns: CsvColumn[],
  namedRoles: ColumnRole[],
  candidateIndexes: number[],
): ColumnRole[] {
  const roles = [...namedRoles];

  function listMatches(isMatch: (values: string[]) => boolean): number[] {
    return candidateIndexes.filter(index => {
      const values = columns[index].sampleValues;
      return roles[index] === 'ignore' && values.length > 0 && isMatch(values);
    });
  }

  function assignRole(
    role: ColumnRole,
    isMatch: (values: string[]) => boolean,
  ): void {
    const isNeeded = !roles.includes(role) && !isRedundantRole(role, roles);
    const [index] = isNeeded ? listMatches(isMatch) : [];
    if (index !== undefined) {
      roles[index] = role;
    }
  }

  assignRole('date', values => isMajority(values, createDateParser()));
  assignRole('type', values => values.every(isTypeWord));
  // Of several numeric columns, any could be a balance, an id or the original
  // amount to which a currency column belongs.
  const numericIndexes = listMatches(values => values.some(parseAmountCell));
  if (findMissingRole(roles) === 'amount' && numericIndexes.length === 1) {
    assignRole('amount', values => isMajority(values, parseAmountCell));
  }
  if (numericIndexes.length === 0 || findMissingRole(namedRoles)) {
    assignRole('currency', values => values.every(isCurrencyMark));
  }
  if (findMissingRole(namedRoles)) {
    assignRole('note', values => isMajority(values, hasLetter));
  }
  return roles;
}

function isMajority(
  values: string[],
  isMatch: (value: string) => unknown,
): boolean {
  return values.filter(isMatch).length > values.length / 2;
}

function isTypeWord(value: string): boolean {
  return hasLetter(value) && ROW_TYPES_BY_WORD.has(normalizeKeyword(value));
}

function isCurrencyMark(value: string): boolean {
  return listCurrencyCodes(value).length > 0;
}

function hasLetter(value: string): boolean {
  return /\p{L}/u.test(value);
}
