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
  const total =
    !options.disabledSkipReasons.includes('total') &&
    findUnlabelledTotal(converted.entries);
  if (total) {
    skippedRows.push({ ...total.row, reason: 'total' });
  }
  const targets = await assignTargets(
    converted.entries.filter(entry => entry !== total),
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

/** Finds a last row that alone has no text and equals the sum of the others. */
function findUnlabelledTotal(entries: PlannedEntry[]): PlannedEntry | null {
  const index = entries.findIndex(
    entry => entry.note === '' && entry.tagNames.length === 0,
  );
  if (index < MIN_SUMMED_ENTRY_COUNT || index !== entries.length - 1) {
    return null;
  }
  const { incomeMinor, expenseMinor } = summarizeEntries(entries.slice(0, -1));
  const { type, amountMinor } = entries[index];
  return getSignedAmount(type, amountMinor) === incomeMinor - expenseMinor
    ? entries[index]
    : null;
}

function listAdjustedRows({ row, adjustments }: PlannedEntry): AdjustedRow[] {
  return adjustments.map(reason => ({ ...row, reason }));
}

function compareLines(first: CsvRow, second: CsvRow): number {
  return first.line - second.line;
}
