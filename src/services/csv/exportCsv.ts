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

/** Some spreadsheets split unquoted text at ";" or a tab, or trim it. */
const QUOTED_TEXT_PATTERN = /[",;\t\r\n]|^\s|\s$/;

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

/** Most text needs no escaping, and papaparse is slow per cell. */
function formatTextCell(text: string): string {
  return QUOTED_TEXT_PATTERN.test(text) || FORMULA_PATTERN.test(text)
    ? Papa.unparse([[text]], { quotes: true, escapeFormulae: FORMULA_PATTERN })
    : text;
}

function formatLines({ name, currency }: Book, entries: EntryTuple[]): string {
  const bookCell = formatTextCell(name);
  const lines = entries.map(
    ([, date, type, amountMinor, tagNamesByOrder, note]) =>
      [
        date,
        bookCell,
        type,
        toDecimalString(amountMinor, currency),
        currency,
        formatTextCell(Object.values(tagNamesByOrder).map(formatTag).join(' ')),
        formatTextCell(note),
      ].join(','),
  );
  return lines.join(LINE_END) + LINE_END;
}
