import { parseAmountCell } from './cells/amountCell';
import { getCells, type ColumnLayout } from './columnLayout';
import { SAMPLE_ROW_COUNT } from './file/rowShapes';
import type { CsvRow, CsvTable } from './types';

/** The digits that follow a decimal or grouping comma. */
const DIGIT_GROUP_PATTERN = /^\d{1,3}(?![\d,])/;

/**
 * Returns a test for rows that are no longer than the header, but whose amount
 * column holds the wrong value: a missing field has moved the amount into a
 * text column, or an unquoted comma has split it across two columns.
 */
export function createShiftDetector(
  { delimiter, rows }: CsvTable,
  { amountColumns, indexes }: ColumnLayout,
): (row: CsvRow) => boolean {
  const textIndexes = [...indexes.note, ...indexes.tags];
  const amountIndexes = amountColumns.map(column => column.index);
  const leadingTextIndexes = textIndexes.filter(
    index => index < Math.max(...amountIndexes),
  );
  const indexesBeforeText = amountIndexes.filter(
    index =>
      textIndexes.includes(index + 1) || !isNumericColumn(rows, index + 1),
  );

  function hasMovedAmount(row: CsvRow): boolean {
    return (
      row.cells.length < indexes.anyCell.length &&
      getCells(row, leadingTextIndexes).some(parseAmountCell)
    );
  }

  function hasSplitAmount(row: CsvRow, index: number): boolean {
    const [amountCell, nextCell] = getCells(row, [index, index + 1]);
    const isDigitGroup = indexesBeforeText.includes(index)
      ? DIGIT_GROUP_PATTERN.test(nextCell)
      : nextCell === '000';
    return (
      isDigitGroup &&
      /\d$/.test(amountCell) &&
      parseAmountCell(`${amountCell},${nextCell}`) !== null
    );
  }

  return row =>
    hasMovedAmount(row) ||
    (delimiter === ',' &&
      amountIndexes.some(index => hasSplitAmount(row, index)));
}

/** True when numbers outnumber the texts and omitted cells at `index`. */
function isNumericColumn(rows: CsvRow[], index: number): boolean {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => row.cells[index])
    .filter(cell => cell?.trim() !== '');
  const numbers = cells.filter(cell => parseAmountCell(cell ?? ''));
  return numbers.length > cells.length / 2;
}
