import { listBooks } from '../../database/books';
import type { SqlReader } from '../../database/database';
import { getSignedAmount } from '../../domain/money';
import { findDuplicates } from './findDuplicates';
import { assignTargets } from './importTargets';
import { summarizeEntries } from './summarizeEntries';
import type {
  AdjustedRow,
  CsvRow,
  ImportOptions,
  ImportPlan,
  PlannedEntry,
  SkippedRow,
} from './types';

export interface ConvertedRows {
  entries: PlannedEntry[];
  skippedRows: SkippedRow[];
}

const MIN_SUMMED_ENTRY_COUNT = 2;

/** Assigns the converted entries to books and skips those already stored. */
export async function buildImportPlan(
  reader: SqlReader,
  converted: ConvertedRows,
  options: ImportOptions,
): Promise<ImportPlan> {
  const skippedRows = [...converted.skippedRows];
  const targets = await assignTargets(
    converted.entries,
    await listBooks(reader),
    options,
  );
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

/** Skips a last row that alone has no text and equals the sum of the others. */
export function skipUnlabelledTotal(converted: ConvertedRows): ConvertedRows {
  const index = converted.entries.findIndex(
    entry => entry.note === '' && entry.tagNames.length === 0,
  );
  if (
    index < MIN_SUMMED_ENTRY_COUNT ||
    index !== converted.entries.length - 1
  ) {
    return converted;
  }
  const entries = converted.entries.slice(0, index);
  const { incomeMinor, expenseMinor } = summarizeEntries(entries);
  const { row, type, amountMinor } = converted.entries[index];
  const totalRow: SkippedRow = { ...row, reason: 'total' };
  return getSignedAmount(type, amountMinor) === incomeMinor - expenseMinor
    ? { entries, skippedRows: [...converted.skippedRows, totalRow] }
    : converted;
}

function listAdjustedRows({ row, adjustments }: PlannedEntry): AdjustedRow[] {
  return adjustments.map(reason => ({ ...row, reason }));
}

function compareLines(first: CsvRow, second: CsvRow): number {
  return first.line - second.line;
}
