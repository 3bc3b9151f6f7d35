import { processInBatches } from '../batches';
import { getCells, type ColumnLayout } from './columnLayout';
import { createRecordParser, type CsvRecord } from './recordParser';
import type { CsvRow, CsvTable, OptionalSkipReason, SkippedRow } from './types';

export interface ParsedRecords {
  records: CsvRecord[];
  skippedRows: SkippedRow[];
}

/** Parses the rows as far as is possible without any answer from the user. */
export async function readRecords(
  table: CsvTable,
  layout: ColumnLayout,
  disabledSkipReasons: OptionalSkipReason[],
): Promise<ParsedRecords> {
  const parseRecord = createRecordParser(table, layout, disabledSkipReasons);
  const records: CsvRecord[] = [];
  const skippedRows = [...table.skippedRows];
  let continuationLine = 0;
  await processInBatches(table.rows, batch => {
    for (const row of batch) {
      const result = parseRecord(row);
      if (typeof result !== 'string') {
        records.push(result);
        continuationLine = row.line + 1;
      } else if (row.line === continuationLine && hasOnlyNote(row, layout)) {
        const noteParts = getCells(row, layout.indexes.note);
        records[records.length - 1].noteParts.push(...noteParts);
        continuationLine += 1;
      } else {
        skippedRows.push({ ...row, reason: result });
      }
    }
  });
  return { records, skippedRows };
}

/**
 * Some banks continue a description on the next row. Text in the first column
 * does not count, because titles and footers are written there.
 */
function hasOnlyNote(row: CsvRow, layout: ColumnLayout): boolean {
  return row.cells.every(
    (cell, index) =>
      cell.trim() === '' || (index > 0 && layout.indexes.note.includes(index)),
  );
}
