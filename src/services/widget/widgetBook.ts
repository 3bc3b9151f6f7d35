import { getCurrentBook } from '../../domain/books';
import type { Book, Settings } from '../../domain/types';

/** Falls back to the current book when `widgetBookId` matches none. */
export function getWidgetBook(books: Book[], settings: Settings): Book {
  return (
    books.find(book => book.id === settings.widgetBookId) ??
    getCurrentBook(books, settings.currentBookId)
  );
}
