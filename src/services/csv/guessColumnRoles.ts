import { parseAmountCell } from './cells/amountCell';
import { createDateParser } from './cells/dateCell';
import { parseHeaderCell } from './cells/headerCell';
import {
  AMOUNT_ROLES,
  assignColumnRole,
  findMissingRole,
  REPEATABLE_ROLES,
} from './columnRoles';
import {
  canHoldRole,
  countDistinctValues,
  isCurrencyMark,
  isMajority,
  isTextColumn,
  isTypeColumn,
} from './columnValues';
import { isOwnExport } from './csvFormat';
import type { ColumnRole, CsvColumn } from './types';
import { AMBIGUOUS_AMOUNT_NAMES, COLUMN_NAMES } from './vocabulary/columnNames';

type ColumnTest = (values: string[], name: string) => boolean;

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
  if (hasSideBySideTables(keywords)) {
    return columns.map(() => 'ignore');
  }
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
    const isAmbiguous =
      indexes.length > 1 &&
      indexes.every(index => AMBIGUOUS_AMOUNT_NAMES.includes(keywords[index]));
    if (!isAmbiguous && !isRedundantRole(role, roles)) {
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

/** True when a date column's name occurs again after an amount column. */
function hasSideBySideTables(keywords: string[]): boolean {
  const amountNames = AMOUNT_ROLES.flatMap(role => COLUMN_NAMES[role]);
  return COLUMN_NAMES.date.some(name =>
    keywords
      .slice(keywords.indexOf(name), keywords.lastIndexOf(name))
      .some(keyword => amountNames.includes(keyword)),
  );
}

function isRedundantRole(role: ColumnRole, roles: ColumnRole[]): boolean {
  if (role === 'amount') {
    return roles.includes('expenseAmount') && roles.includes('incomeAmount');
  }
  return role === 'type' && roles.includes('incomeFlag');
}

function assignRolesByValues(
  columns: CsvColumn[],
  namedRoles: ColumnRole[],
  candidateIndexes: number[],
): ColumnRole[] {
  const roles = [...namedRoles];

  function listMatches(isMatch: ColumnTest): number[] {
    return candidateIndexes.filter(index => {
      const { name, sampleValues: values } = columns[index];
      return (
        roles[index] === 'ignore' && values.length > 0 && isMatch(values, name)
      );
    });
  }

  function assignRole(role: ColumnRole, isMatch: ColumnTest): void {
    const isNeeded = !roles.includes(role) && !isRedundantRole(role, roles);
    const [index] = isNeeded ? listMatches(isMatch) : [];
    if (index !== undefined) {
      roles[index] = role;
    }
  }

  assignRole('date', values => isMajority(values, createDateParser()));
  assignRole('type', isTypeColumn);
  // Of several numeric columns, any could be a balance, an id or the original
  // amount to which a currency column belongs.
  const numericIndexes = listMatches(values => values.some(parseAmountCell));
  if (findMissingRole(roles) === 'amount' && numericIndexes.length === 1) {
    assignRole('amount', values => isMajority(values, parseAmountCell));
  }
  if (numericIndexes.length === 0 || findMissingRole(namedRoles)) {
    assignRole('currency', values => values.every(isCurrencyMark));
  }
  // A description varies more than an account name or a status.
  const [noteIndex] = listMatches(isTextColumn).sort(
    (first, second) =>
      countDistinctValues(columns[second]) -
      countDistinctValues(columns[first]),
  );
  if (noteIndex !== undefined && !roles.includes('note')) {
    roles[noteIndex] = 'note';
  }
  return roles;
}
