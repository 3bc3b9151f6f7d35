import { createDateParser } from './cells/dateCell';
import { getCells, type ColumnLayout } from './columnLayout';
import type { CsvRow, OptionalSkipReason } from './types';
import { ROW_MARKERS, TOTAL_LABEL_PATTERN } from './vocabulary/rowMarkers';
import { FLAGS_BY_WORD, ROW_TYPES_BY_WORD } from './vocabulary/typeWords';

/** Returns a function that finds why a row is neither income nor an expense. */
export function createMarkerFinder(
  rows: CsvRow[],
  { indexes, isOwnExport, getCell, getKeyword }: ColumnLayout,
): (row: CsvRow) => OptionalSkipReason | undefined {
  const parseDate = createDateParser();
  const accountNames = new Set(
    rows.flatMap(row => listFilledCells(row, indexes.account)),
  );

  function isTransfer(row: CsvRow): boolean {
    return (
      ROW_TYPES_BY_WORD.get(getKeyword(row, 'type')) === 'transfer' ||
      FLAGS_BY_WORD.get(getKeyword(row, 'transferFlag')) ||
      (isPaidToAccount(row) && !hasCategory(row))
    );
  }

  function isPaidToAccount(row: CsvRow): boolean {
    const [payee] = listFilledCells(row, indexes.payee);
    const [accountName] = listFilledCells(row, indexes.account);
    return accountNames.has(payee) && payee !== accountName;
  }

  function hasCategory(row: CsvRow): boolean {
    return listFilledCells(row, indexes.category).length > 0;
  }

  /** In a row with a date and a category, "Total" is the name of a payee. */
  function isTotal(row: CsvRow): boolean {
    return (
      hasMatch(row, indexes.anyCell, TOTAL_LABEL_PATTERN) &&
      (hasMatch(row, indexes.category, TOTAL_LABEL_PATTERN) ||
        !hasCategory(row) ||
        !parseDate(getCell(row, 'date')))
    );
  }

  function findTextMarker(row: CsvRow): OptionalSkipReason | undefined {
    const marker = ROW_MARKERS.find(({ scope, pattern }) =>
      hasMatch(row, indexes[scope], pattern),
    );
    return marker?.reason ?? (isTotal(row) ? 'total' : undefined);
  }

  return row => {
    if (isTransfer(row)) {
      return 'transfer';
    }
    const reason = isOwnExport ? undefined : findTextMarker(row);
    const isExcluded = FLAGS_BY_WORD.get(getKeyword(row, 'excludedFlag'));
    return reason ?? (isExcluded ? 'excluded' : undefined);
  };
}

function listFilledCells(row: CsvRow, indexes: number[]): string[] {
  return getCells(row, indexes).filter(cell => cell.trim() !== '');
}

function hasMatch(row: CsvRow, indexes: number[], pattern: RegExp): boolean {
  return indexes.some(index => pattern.test(row.cells[index] ?? ''));
}
