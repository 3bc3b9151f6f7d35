import {
  canDeleteBook,
  getCurrencyLockReason,
  getCurrentBook,
  type BookUsage,
  type CurrencyLockReason,
} from '../domain/books';
import { removeNullCharacters } from '../domain/text';
import type { Book } from '../domain/types';
import type { Database, SqlReader, Transaction } from './database';
import { getSettings, writeSettings } from './settings';

export type BookInput = Pick<Book, 'id' | 'name' | 'color' | 'currency'>;

export class CurrencyLockedError extends Error {
  constructor(reason: CurrencyLockReason) {
    super(`currency cannot change while the book has ${reason}`);
    this.name = 'CurrencyLockedError';
  }
}

export class LastBookError extends Error {
  constructor(bookId: string) {
    super(`bookId must not be the only book, got ${bookId}`);
    this.name = 'LastBookError';
  }
}

/** Resolves one uuid parameter to the book's row key. */
export const BOOK_KEY_SQL = '(SELECT id FROM book WHERE uuid = ?)';

export function listBooks(reader: SqlReader): Promise<Book[]> {
  return reader.selectRows<Book>(
    `SELECT uuid AS id, name, color, currency, sort_order AS sortOrder,
       created_at AS createdAt, updated_at AS updatedAt
     FROM book ORDER BY sort_order, book.id`,
  );
}

export async function getBookUsage(
  reader: SqlReader,
  bookId: string,
): Promise<BookUsage> {
  const [usage] = await reader.selectRows<BookUsage>(
    `SELECT
       (SELECT count(*) FROM entry WHERE book_id = book_key) AS entryCount,
       (SELECT count(*) FROM budget WHERE book_id = book_key) AS budgetCount,
       (SELECT count(*) FROM recurring_rule WHERE book_id = book_key)
         AS recurringRuleCount
     FROM (SELECT ${BOOK_KEY_SQL} AS book_key)`,
    [bookId],
  );
  return usage;
}

async function assertCurrencyAllowed(
  reader: SqlReader,
  book: BookInput,
): Promise<void> {
  const storedBook = (await listBooks(reader)).find(({ id }) => id === book.id);
  if (!storedBook || storedBook.currency === book.currency) {
    return;
  }
  const lockReason = getCurrencyLockReason(await getBookUsage(reader, book.id));
  if (lockReason) {
    throw new CurrencyLockedError(lockReason);
  }
}

/** Updates `book`, or inserts it after the existing books. */
export async function upsertBook(
  transaction: Transaction,
  book: BookInput,
): Promise<void> {
  await assertCurrencyAllowed(transaction, book);
  const { timestamp } = transaction;
  const name = removeNullCharacters(book.name);
  await transaction.execute(
    `INSERT INTO book
       (uuid, name, color, currency, created_at, updated_at, sort_order)
     VALUES
       (?, ?, ?, ?, ?, ?, (SELECT ifnull(max(sort_order) + 1, 0) FROM book))
     ON CONFLICT (uuid) DO UPDATE SET
       name = excluded.name, color = excluded.color,
       currency = excluded.currency, updated_at = excluded.updated_at`,
    [book.id, name, book.color, book.currency, timestamp, timestamp],
  );
}

export function saveBook(database: Database, book: BookInput): Promise<void> {
  return database.runTransaction(transaction => upsertBook(transaction, book));
}

/** Inserts `book` and makes it the current book. */
export function createBook(database: Database, book: BookInput): Promise<void> {
  return database.runTransaction(async transaction => {
    await upsertBook(transaction, book);
    await writeSettings(transaction, { currentBookId: book.id });
  });
}

/** Also deletes the book's entries, budgets and recurring rules, by cascade. */
export function deleteBook(database: Database, bookId: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const books = await listBooks(transaction);
    if (!canDeleteBook(books)) {
      throw new LastBookError(bookId);
    }
    await transaction.execute('DELETE FROM book WHERE uuid = ?', [bookId]);

    const remainingBooks = books.filter(book => book.id !== bookId);
    const { currentBookId, widgetBookId } = await getSettings(transaction);
    await writeSettings(transaction, {
      currentBookId: getCurrentBook(remainingBooks, currentBookId).id,
      widgetBookId: widgetBookId === bookId ? null : widgetBookId,
    });
  });
}
