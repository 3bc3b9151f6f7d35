import Papa from 'papaparse';
import { parseAmountCell } from '../cells/amountCell';
import { createDateParser } from '../cells/dateCell';
import { listHeaderRoles } from '../cells/headerCell';
import { SAMPLE_ROW_COUNT } from './rowShapes';

export interface Dialect {
  delimiter: string;
  /** "\n" also ends the lines of a file with CRLF or mixed line ends. */
  newline: '\n' | '\r';
}

/**
 * The first wins a tie, so the comma, which also occurs in numbers, is late.
 * A padded delimiter wins only when quoted cells follow the padding.
 */
const DELIMITERS = ['\t', ';', '|', ',', '; ', ', '];

/** Excel's first line that declares the delimiter. */
const DELIMITER_LINE_PATTERN = /^"?sep=([\t;|,])/i;

/** Selects the delimiter that isolates the most dates, amounts and names. */
export function detectDialect(sampleText: string): Dialect {
  const newline = /^[^\r\n]*\r(?!\r?\n)/.test(sampleText) ? '\r' : '\n';
  const declaredDelimiter = DELIMITER_LINE_PATTERN.exec(sampleText)?.[1];
  if (declaredDelimiter) {
    return { delimiter: declaredDelimiter, newline };
  }
  const lines = sampleText.split(newline, SAMPLE_ROW_COUNT);
  const scores = DELIMITERS.map(delimiter => countKnownCells(lines, delimiter));
  const bestIndex = scores.indexOf(Math.max(...scores));
  return { delimiter: DELIMITERS[bestIndex], newline };
}

function countKnownCells(lines: string[], delimiter: string): number {
  const parseDate = createDateParser();
  return lines
    .flatMap(line => Papa.parse<string[]>(line, { delimiter }).data.flat())
    .filter(
      cell =>
        parseDate(cell) ||
        parseAmountCell(cell) ||
        listHeaderRoles(cell).length > 0,
    ).length;
}
