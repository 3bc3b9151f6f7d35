import Papa from 'papaparse';
import { yieldToEventLoop } from '../../batches';
import { MAX_ROW_COUNT } from '../limits';
import type { CsvTable } from '../types';
import { CsvFileError } from './CsvFileError';
import { detectDialect, type Dialect } from './detectDialect';
import { isDataRow, SAMPLE_ROW_COUNT } from './rowShapes';

export type ParsedRows = Omit<CsvTable, 'columns'>;

interface Segment {
  /** The source text of one row, with its line end. */
  text: string;
  /** Null when the row's quotes are malformed. */
  cells: string[] | null;
}

/** Characters parsed between yields, and so the maximum length of a row. */
const CHUNK_LENGTH = 2 ** 17;
const MAX_MALFORMED_ROW_COUNT = 200;

/** Splits `fileText` into its non-empty rows, yielding between chunks. */
export async function parseRows(fileText: string): Promise<ParsedRows> {
  // Concatenated files have a byte order mark before each header.
  const text = fileText.replace(/^\uFEFF+/gm, '');
  const dialect = detectDialect(text.slice(0, CHUNK_LENGTH));
  const parsed: ParsedRows = {
    delimiter: dialect.delimiter,
    rows: [],
    skippedRows: [],
  };
  let offset = 0;
  let line = 1;
  while (offset < text.length) {
    for (const segment of parseChunk(text, offset, dialect)) {
      if (!segment.cells) {
        const cells = [segment.text.trim()];
        parsed.skippedRows.push({ line, cells, reason: 'unclosedQuote' });
      } else if (segment.cells.some(cell => cell.trim() !== '')) {
        parsed.rows.push({ line, cells: segment.cells });
      }
      offset += segment.text.length;
      line += segment.text.split(dialect.newline).length - 1;
    }
    assertWithinLimits(parsed);
    await yieldToEventLoop();
  }
  return parsed;
}

function assertWithinLimits({ rows, skippedRows }: ParsedRows): void {
  // The header and title rows are not known yet; `findTable` checks exactly.
  if (rows.length > MAX_ROW_COUNT + SAMPLE_ROW_COUNT) {
    throw new CsvFileError('tooManyRows');
  }
  if (skippedRows.length > MAX_MALFORMED_ROW_COUNT) {
    throw new CsvFileError('malformedQuotes');
  }
}

/**
 * Parses whole rows from `offset`. A malformed row ends the chunk and consumes
 * only its first line, so the lines after it are parsed as rows of their own.
 */
function parseChunk(text: string, offset: number, dialect: Dialect): Segment[] {
  const segments: Segment[] = [];
  let rowStart = offset;
  Papa.parse<string[]>(text.slice(offset, offset + CHUNK_LENGTH), {
    ...dialect,
    step({ data: cells, errors, meta }, parser) {
      const rowText = text.slice(rowStart, offset + meta.cursor);
      const isTruncated = meta.cursor === CHUNK_LENGTH;
      if (isTruncated && segments.length > 0) {
        parser.abort();
      } else if (
        isTruncated ||
        errors.length > 0 ||
        spansSeveralRows(rowText, cells.length, dialect)
      ) {
        const lineEnd = text.indexOf(dialect.newline, rowStart) + 1;
        const lineText = text.slice(rowStart, lineEnd || text.length);
        segments.push({ text: lineText, cells: null });
        parser.abort();
      } else {
        segments.push({ text: rowText, cells: trimLineEnd(cells, rowText) });
        rowStart += rowText.length;
      }
    },
  });
  return segments;
}

/** Detects stray quotes in two rows, which parse as one valid quoted cell. */
function spansSeveralRows(
  rowText: string,
  cellCount: number,
  { delimiter, newline }: Dialect,
): boolean {
  const lines = rowText.trimEnd().split(newline);
  return (
    lines.length > 1 &&
    lines
      .map(line => line.split(delimiter))
      .filter(cells => cells.length >= cellCount && isDataRow(cells)).length > 1
  );
}

/** Removes the "\r" that a CRLF line end leaves in an unquoted last cell. */
function trimLineEnd(cells: string[], rowText: string): string[] {
  if (rowText.endsWith('\r\n') && !rowText.endsWith('"\r\n')) {
    cells[cells.length - 1] = cells[cells.length - 1].replace(/\r$/, '');
  }
  return cells;
}
