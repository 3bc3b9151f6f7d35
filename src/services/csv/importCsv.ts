import { upsertBook } from '../../database/books';
import type { Database } from '../../database/database';
import { upsertEntries } from '../../database/entries';
import { createId } from '../../domain/ids';
import type { ProgressListener } from '../../domain/types';
import { createProgressCounter } from '../backup/progress';
import { processInBatches } from '../batches';
import type { ImportPlan } from './types';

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
        const inputs = batch.map(entry => ({
          ...entry,
          id: createId(),
          bookId: book.id,
          isRecurring: false,
        }));
        await upsertEntries(transaction, inputs);
        countProgress(batch.length);
      });
    }
  });
}
