import { MAX_BOOK_NAME_LENGTH, truncateText } from '../../domain/text';
import type { Book } from '../../domain/types';
import type { CsvColumn } from './types';

export const EXPORT_COLUMN_NAMES = [
  'date',
  'book',
  'type',
  'amount',
  'currency',
  'tags',
  'note',
];

/** True when `columns` include every exported column, in any order or case. */
export function isOwnExport(columns: CsvColumn[]): boolean {
  const names = columns.map(column => column.name.toLowerCase());
  return EXPORT_COLUMN_NAMES.every(name => names.includes(name));
}

/**
 * Matches text that the export prefixes with an apostrophe. A leading
 * apostrophe matches too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^(?:['\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}

/** Identifies a book in a CSV file. `bookName` is empty when it has none. */
export function getBookKey(currency: string, bookName: string): string {
  return `${currency} ${bookName}`;
}

/**
 * Returns `books` with the names that the book column holds. A book with the
 * name and currency of an earlier one gets a suffix, as in "Trip (2)".
 */
export function assignUniqueNames(books: Book[]): Book[] {
  const usedKeys = new Set<string>();
  return books.map(book => {
    let name = book.name.trim();
    for (let copy = 2; usedKeys.has(getBookKey(book.currency, name)); copy++) {
      const suffix = ` (${copy})`;
      const maxLength = MAX_BOOK_NAME_LENGTH - suffix.length;
      name = truncateText(book.name.trim(), maxLength) + suffix;
    }
    usedKeys.add(getBookKey(book.currency, name));
    return { ...book, name };
  });
}
