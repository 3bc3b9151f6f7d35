import type { Book } from './types';

/** Falls back to the first book when `currentBookId` matches none. */
export function getCurrentBook(
  books: Book[],
  currentBookId: string | null,
): Book {
  return books.find(book => book.id === currentBookId) ?? books[0];
}
