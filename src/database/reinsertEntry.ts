import type { Entry } from '../domain/types';
import { listBooks } from './books';
import type { Database } from './database';
import { upsertEntries } from './entries';

export class BookChangedError extends Error {
  constructor(bookId: string, currency: string) {
    super(`No book with id ${bookId} and currency ${currency} exists`);
    this.name = 'BookChangedError';
  }
}

/**
 * Inserts a deleted `entry` again. `currency` is its book's at the time of the
 * delete: a book without entries can change currency in between.
 */
export function reinsertEntry(
  database: Database,
  entry: Entry,
  currency: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const books = await listBooks(transaction);
    if (books.find(book => book.id === entry.bookId)?.currency !== currency) {
      throw new BookChangedError(entry.bookId, currency);
    }
    await upsertEntries(transaction, [entry]);
  });
}
