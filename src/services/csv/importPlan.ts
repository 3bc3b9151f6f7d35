import { listBooks } from '../../database/books';
import type { SqlReader } from '../../database/database';
import { findDuplicates } from './findDuplicates';
import { assignTargets } from './importTargets';
import type {
  AdjustedRow,
  CsvRow,
  ImportOptions,
  ImportPlan,
  PlannedEntry,
  SkippedRow,
} from './types';

/** Assigns the converted entries to books and skips those already stored. */
export async function buildImportPlan(
  reader: SqlReader,
  converted: { entries: PlannedEntry[]; skippedRows: SkippedRow[] },
  options: ImportOptions,
): Promise<ImportPlan> {
  const books = await listBooks(reader);
  const targets = await assignTargets(converted.entries, books, options);
  const skippedRows = [...converted.skippedRows];
  if (!options.disabledSkipReasons.includes('duplicate')) {
    for (const target of targets) {
      const duplicates = await findDuplicates(reader, target);
      target.entries = target.entries.filter(entry => !duplicates.has(entry));
      for (const { row } of duplicates) {
        skippedRows.push({ ...row, reason: 'duplicate' });
      }
    }
  }
  const entries = targets.flatMap(target => target.entries);
  return {
    targets,
    entryCount: entries.length,
    skippedRows: skippedRows.sort(compareLines),
    adjustedRows: entries.flatMap(listAdjustedRows).sort(compareLines),
  };
}

function listAdjustedRows({ row, adjustments }: PlannedEntry): AdjustedRow[] {
  return adjustments.map(reason => ({ ...row, reason }));
}

function compareLines(first: CsvRow, second: CsvRow): number {
  return first.line - second.line;
}
