import Papa from 'papaparse';
import { listBooks } from '../../database/books';
import {
  countEntriesInRange,
  readEntryPages,
  type EntryTuple,
} from '../../database/csvEntries';
import { toDecimalString } from '../../domain/money';
import { formatTag } from '../../domain/tags';
import type { Book, DateRange, ProgressListener } from '../../domain/types';
import { createProgressCounter } from '../backup/progress';
import { BATCH_SIZE, yieldToEventLoop } from '../batches';
import type { ServiceContext } from '../types';
import {
  assignUniqueNames,
  EXPORT_COLUMN_NAMES,
  FORMULA_PATTERN,
} from './csvFormat';

export interface ExportFilter {
  /** Null for all books. */
  bookId: string | null;
  range: DateRange;
}

const LINE_END = '\r\n';
const HEADER_LINE = `\uFEFF${EXPORT_COLUMN_NAMES.join(',')}${LINE_END}`;

/** Some spreadsheets also split unquoted text at these characters. */
const OTHER_DELIMITER_PATTERN = /[;\t]/;

/** Writes the entries that match `filter`, book by book, oldest first. */
export function exportCsv(
  { database, platform: { fileSystem } }: ServiceContext,
  { bookId, range }: ExportFilter,
  outputPath: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.runWithWritesBlocked(async () => {
    const books = assignUniqueNames(await listBooks(database)).filter(
      book => bookId === null || book.id === bookId,
    );
    const bookIds = books.map(book => book.id);
    const entryCount = await countEntriesInRange(database, bookIds, range);
    const countProgress = createProgressCounter(entryCount, onProgress);
    await fileSystem.writeText(outputPath, HEADER_LINE);
    for (const book of books) {
      const query = { bookId: book.id, range, pageSize: BATCH_SIZE };
      await readEntryPages(database, query, async page => {
        await fileSystem.appendText(outputPath, formatLines(book, page));
        countProgress(page.length);
        await yieldToEventLoop();
      });
    }
  });
}

function formatLines(book: Book, entries: EntryTuple[]): string {
  const rows = entries.map(
    ([, date, type, amountMinor, tagNamesByOrder, note]) => [
      date,
      book.name,
      type,
      toDecimalString(amountMinor, book.currency),
      book.currency,
      Object.values(tagNamesByOrder).map(formatTag).join(' '),
      note,
    ],
  );
  const lines = Papa.unparse(rows, {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
    quotes: cell => OTHER_DELIMITER_PATTERN.test(cell),
  });
  return lines + LINE_END;
}
