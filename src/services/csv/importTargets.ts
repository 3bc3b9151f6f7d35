import type { BookInput } from '../../database/books';
import { createId } from '../../domain/ids';
import type { Book } from '../../domain/types';
import { BOOK_COLORS } from '../../styles/bookColors';
import { processInBatches } from '../batches';
import { assignUniqueNames, getBookKey } from './csvFormat';
import type { ImportOptions, ImportTarget, PlannedEntry } from './types';

/** Groups `entries` by book name and currency, and selects each group's book. */
export async function assignTargets(
  entries: PlannedEntry[],
  books: Book[],
  options: ImportOptions,
): Promise<ImportTarget[]> {
  const groups = new Map<string, PlannedEntry[]>();
  await processInBatches(entries, batch => {
    for (const entry of batch) {
      const key = getBookKey(entry.currency, entry.bookName);
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  });
  return Array.from(groups.values(), (group, index) => {
    const book = findBook(group[0], books, options);
    return {
      bookName: group[0].bookName,
      book: book ?? buildBook(group[0], books.length + index, options),
      isNewBook: !book,
      isCurrencyAssumed: group.some(entry => entry.isCurrencyAssumed),
      entries: group,
    };
  });
}

function findBook(
  { bookName, currency }: PlannedEntry,
  books: Book[],
  { targetBookIds }: ImportOptions,
): Book | undefined {
  const candidates = books.filter(book => book.currency === currency);
  const selectedId = targetBookIds[getBookKey(currency, bookName)];
  if (selectedId !== undefined) {
    return candidates.find(book => book.id === selectedId);
  }
  return bookName === ''
    ? candidates[0]
    : assignUniqueNames(candidates).find(book => book.name === bookName);
}

function buildBook(
  { bookName, currency }: PlannedEntry,
  colorIndex: number,
  { newBookPrefix }: ImportOptions,
): BookInput {
  return {
    id: createId(),
    name: bookName || `${newBookPrefix} ${currency}`,
    color: BOOK_COLORS[colorIndex % BOOK_COLORS.length].base,
    currency,
  };
}
