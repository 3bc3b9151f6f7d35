import {
  MAX_BOOK_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  removeNullCharacters,
  truncateText,
} from '../../domain/text';
import { createTagParser } from './cells/tagCell';
import { getCells, type ColumnLayout } from './columnLayout';
import { unescapeFormula } from './csvFormat';
import type { CsvRecord } from './recordParser';
import type { PlannedEntry } from './types';

type EntryTexts = Pick<
  PlannedEntry,
  'note' | 'tagNames' | 'bookName' | 'adjustments'
>;

const NOTE_SEPARATOR = ' · ';

/** Returns a function that fits the texts of a record to an entry's limits. */
export function createTextReader(
  layout: ColumnLayout,
): (record: CsvRecord) => EntryTexts {
  const parseTags = createTagParser();
  return ({ row, noteParts }) => {
    const tags = parseTags(getCells(row, layout.indexes.tags).join());
    const fullNote = joinNoteParts(
      layout.isOwnExport ? noteParts : noteParts.map(normalizeNotePart),
    );
    const fullBookName = unescapeText(layout.getCell(row, 'book'));
    const note = limitLength(fullNote, MAX_NOTE_LENGTH);
    const bookName = limitLength(fullBookName, MAX_BOOK_NAME_LENGTH).trim();
    const adjustments = [...tags.adjustments];
    if (note !== fullNote) {
      adjustments.push('noteShortened');
    }
    if (bookName !== fullBookName) {
      adjustments.push('bookNameShortened');
    }
    return { note, tagNames: tags.tagNames, bookName, adjustments };
  };
}

function joinNoteParts(parts: string[]): string {
  return parts
    .filter((part, index) => part !== '' && parts.indexOf(part) === index)
    .map(unescapeText)
    .join(NOTE_SEPARATOR);
}

function normalizeNotePart(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function unescapeText(cell: string): string {
  return unescapeFormula(removeNullCharacters(cell));
}

/** Avoids splitting every short text into code points. */
function limitLength(text: string, maxLength: number): string {
  return text.length > maxLength ? truncateText(text, maxLength) : text;
}
