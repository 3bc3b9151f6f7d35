import type { EntryType } from '../../domain/types';
import { parseHeaderCell } from './cells/headerCell';
import { AMOUNT_ROLES, listColumnIndexes } from './columnRoles';
import { isOwnExport } from './csvFormat';
import { memoize } from './memoize';
import type { ColumnRole, CsvColumn, CsvRow } from './types';
import { LABEL_COLUMN_NAMES } from './vocabulary/columnNames';
import { normalizeKeyword } from './vocabulary/keywords';

export interface AmountColumn {
  index: number;
  /** Undefined for a column that holds both types. */
  type: EntryType | undefined;
  /** The currency code or symbol in the header, or an empty string. */
  currencyMark: string;
}

/** The column mapping in the form in which rows are read. */
export interface ColumnLayout {
  /** Our own export is read literally: no markers and no normalization. */
  isOwnExport: boolean;
  dateSamples: string[];
  amountColumns: AmountColumn[];
  indexes: Record<
    'note' | 'tags' | 'category' | 'account' | 'payee' | 'unused' | 'anyCell',
    number[]
  >;
  /** Returns the trimmed cell, or an empty string when there is none. */
  getCell(row: CsvRow, role: ColumnRole): string;
  /** Returns the cell as normalized by `normalizeKeyword`. */
  getKeyword(row: CsvRow, role: ColumnRole): string;
}

const TYPES_BY_ROLE: Partial<Record<ColumnRole, EntryType>> = {
  expenseAmount: 'expense',
  incomeAmount: 'income',
};

export function createColumnLayout(
  columns: CsvColumn[],
  roles: ColumnRole[],
): ColumnLayout {
  const headers = columns.map(column => parseHeaderCell(column.name));
  const indexesByRole = new Map(roles.map((role, index) => [role, index]));
  const tagIndexes = listColumnIndexes(roles, 'tags');
  const getCachedKeyword = memoize(normalizeKeyword);

  function listIndexesByName(name: string): number[] {
    return [...headers.keys()].filter(index => headers[index].keyword === name);
  }

  function getCell(row: CsvRow, role: ColumnRole): string {
    const index = indexesByRole.get(role);
    return index === undefined ? '' : (row.cells[index] ?? '').trim();
  }

  return {
    isOwnExport: isOwnExport(columns),
    dateSamples: columns[roles.indexOf('date')]?.sampleValues ?? [],
    amountColumns: listColumnIndexes(roles, ...AMOUNT_ROLES).map(index => ({
      index,
      type: TYPES_BY_ROLE[roles[index]],
      currencyMark: headers[index].currencyMark,
    })),
    indexes: {
      note: listColumnIndexes(roles, 'note'),
      tags: tagIndexes,
      category: tagIndexes.filter(
        index => !LABEL_COLUMN_NAMES.includes(headers[index].keyword),
      ),
      account: listIndexesByName('account'),
      payee: listIndexesByName('payee'),
      unused: listColumnIndexes(roles, 'ignore'),
      anyCell: [...roles.keys()],
    },
    getCell,
    getKeyword: (row, role) => getCachedKeyword(getCell(row, role)),
  };
}

/** A row may be shorter than the header; its missing cells are empty. */
export function getCells(row: CsvRow, indexes: number[]): string[] {
  return indexes.map(index => row.cells[index] ?? '');
}
