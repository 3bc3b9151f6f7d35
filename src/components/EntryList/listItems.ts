import type { Book, Entry } from '../../domain/types';

export interface SectionHeading {
  title: string;
  detail?: string;
  /** Formatted text, such as "−$29.30". */
  subtotal?: string;
}

/** One card of rows. */
export interface EntrySection {
  key: string;
  heading?: SectionHeading;
  entries: Entry[];
}

export interface EntryItem {
  entry: Entry;
  book: Book;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem =
  | { kind: 'heading'; key: string; heading: SectionHeading }
  | { kind: 'entry'; key: string; row: EntryItem };

/** Omits the entries of a deleted book, which a stale query can still hold. */
export function flattenSections(
  sections: EntrySection[],
  books: Book[],
): ListItem[] {
  const booksById = new Map(books.map(book => [book.id, book]));
  const items: ListItem[] = [];
  for (const { key, heading, entries } of sections) {
    if (heading) {
      items.push({ kind: 'heading', key, heading });
    }
    entries.forEach((entry, index) => {
      const book = booksById.get(entry.bookId);
      if (book) {
        const isFirst = index === 0;
        const isLast = index === entries.length - 1;
        items.push({
          kind: 'entry',
          key: entry.id,
          row: { entry, book, isFirst, isLast },
        });
      }
    });
  }
  return items;
}
