import { removeNullCharacters } from '../domain/text';
import type { Book } from '../domain/types';
import type { Database, SqlReader, Transaction } from './database';

export type BookInput = Pick<Book, 'id' | 'name' | 'color' | 'currency'>;

/** Resolves one uuid parameter to the book's row key. */
export const BOOK_KEY_SQL = '(SELECT id FROM book WHERE uuid = ?)';

export function listBooks(reader: SqlReader): Promise<Book[]> {
  return reader.selectRows<Book>(
    `SELECT uuid AS id, name, color, currency, sort_order AS sortOrder,
       created_at AS createdAt, updated_at AS updatedAt
     FROM book ORDER BY sort_order, book.id`,
  );
}

/** Updates `book`, or inserts it after the existing books. */
export async function upsertBook(
  transaction: Transaction,
  book: BookInput,
): Promise<void> {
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
