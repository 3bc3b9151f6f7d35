import { upsertBook } from '../../database/books';
import type { Database } from '../../database/database';
import { upsertEntries, type EntryInput } from '../../database/entries';
import { createId } from '../../domain/ids';
import type { ProgressListener } from '../../domain/types';
import { createProgressCounter } from '../backup/progress';
import { processInBatches } from '../batches';
import type { ImportPlan, PlannedEntry } from './types';

/** Writes the new books and the entries of `plan` in one transaction. */
export function importCsv(
  database: Database,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const countProgress = createProgressCounter(plan.entryCount, onProgress);
    for (const { book, isNewBook, entries } of plan.targets) {
      if (isNewBook) {
        await upsertBook(transaction, book);
      }
      await processInBatches(entries, async batch => {
        const inputs = batch.map(entry => toEntryInput(entry, book.id));
        await upsertEntries(transaction, inputs);
        countProgress(batch.length);
      });
    }
  });
}

function toEntryInput(
  { type, amountMinor, date, note, tagNames }: PlannedEntry,
  bookId: string,
): EntryInput {
  return {
    id: createId(),
    bookId,
    type,
    amountMinor,
    date,
    note,
    tagNames,
    isRecurring: false,
  };
}
