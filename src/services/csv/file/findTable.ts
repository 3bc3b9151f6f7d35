import { processInBatches } from '../../batches';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import type { CsvColumn, CsvRow, CsvTable, SkipReason } from '../types';
import { normalizeKeyword } from '../vocabulary/keywords';
import { CsvFileError } from './CsvFileError';
import type { ParsedRows } from './parseRows';
import {
  countFilledCells,
  isDataRow,
  isKnownHeader,
  isTextRow,
  SAMPLE_ROW_COUNT,
} from './rowShapes';

/** Separates the header and the data rows from title rows and other tables. */
export async function findTable(parsed: ParsedRows): Promise<CsvTable> {
  const headerIndex = findHeaderIndex(parsed.rows.slice(0, SAMPLE_ROW_COUNT));
  const header = headerIndex < 0 ? null : parsed.rows[headerIndex].cells;
  const bodyRows = parsed.rows.slice(headerIndex + 1);
  const medianCellCount = getMedianCellCount(
    bodyRows.slice(0, SAMPLE_ROW_COUNT),
  );
  const names = header ?? new Array<string>(medianCellCount).fill('');
  if (bodyRows.length > MAX_ROW_COUNT) {
    throw new CsvFileError('tooManyRows');
  }
  if (names.length > MAX_COLUMN_COUNT) {
    throw new CsvFileError('tooManyColumns');
  }
  if (bodyRows.length === 0 || names.length < 2) {
    const hasMalformedRows = header && parsed.skippedRows.length > 0;
    throw new CsvFileError(hasMalformedRows ? 'malformedQuotes' : 'noRows');
  }

  const rows: CsvRow[] = [];
  const skippedRows = [...parsed.skippedRows];
  for (const row of parsed.rows.slice(0, headerIndex + 1)) {
    if (isDataRow(row.cells)) {
      skippedRows.push({ ...row, reason: 'outsideTable' });
    }
  }
  const getSkipReason = createRowClassifier(names, medianCellCount);
  await processInBatches(bodyRows, batch => {
    for (const row of batch) {
      const reason = getSkipReason(row.cells);
      if (reason) {
        skippedRows.push({ ...row, reason });
      } else {
        rows.push(row);
      }
    }
  });
  return {
    ...parsed,
    columns: describeColumns(names, rows),
    rows,
    skippedRows,
  };
}

/** Returns -1 for a file without a header. */
function findHeaderIndex(rows: CsvRow[]): number {
  const knownIndex = rows.findIndex(row => isKnownHeader(row.cells));
  if (knownIndex >= 0) {
    return knownIndex;
  }
  const medianCellCount = getMedianCellCount(rows);
  const dataIndex = rows.findIndex(
    ({ cells }) => cells.length >= medianCellCount && isDataRow(cells),
  );
  // Of the text rows above the data, the header has the most names.
  const nameCounts = rows
    .slice(0, dataIndex < 0 ? rows.length : dataIndex)
    .map(({ cells }) => (isTextRow(cells) ? countFilledCells(cells) : 0));
  return nameCounts.indexOf(Math.max(1, medianCellCount / 2, ...nameCounts));
}

/** Returns the median cell count of the data rows, or of all `rows`. */
function getMedianCellCount(rows: CsvRow[]): number {
  const dataRows = rows.filter(row => isDataRow(row.cells));
  const cellCounts = (dataRows.length > 0 ? dataRows : rows)
    .map(row => row.cells.length)
    .sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

/** The returned function must receive the rows in file order. */
function createRowClassifier(
  names: string[],
  medianCellCount: number,
): (cells: string[]) => SkipReason | null {
  const headerText = normalizeKeyword(names.join());
  const maxCellCount = Math.max(names.length, medianCellCount);
  let isInOtherTable = false;
  return cells => {
    if (isKnownHeader(cells)) {
      isInOtherTable = normalizeKeyword(cells.join()) !== headerText;
      return isInOtherTable ? 'outsideTable' : 'repeatedHeader';
    }
    if (isInOtherTable) {
      return 'outsideTable';
    }
    const hasExtraFields =
      cells.length > maxCellCount ||
      countFilledCells(cells.slice(names.length)) > 0;
    return hasExtraFields ? 'fieldCountMismatch' : null;
  };
}

function describeColumns(names: string[], rows: CsvRow[]): CsvColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return names.map((name, index) => ({
    name: name.trim(),
    sampleValues: sampleRows
      .map(row => row.cells[index]?.trim() ?? '')
      .filter(value => value !== ''),
  }));
}
