import { getFractionDigits } from '../../domain/currencies';
import { isValidAmount } from '../../domain/money';
import {
  MAX_NOTE_LENGTH,
  removeNullCharacters,
  truncateText,
} from '../../domain/text';
import { toMinorUnits } from './cells/amountCell';
import { resolveDate } from './cells/dateCell';
import { createTagParser } from './cells/tagCell';
import { getCells, type ColumnLayout } from './columnLayout';
import { unescapeFormula } from './csvFormat';
import type { CurrencyResolver } from './questions/currency';
import { resolveRowType } from './questions/entryType';
import type { CsvRecord } from './recordParser';
import type { Answers, PlannedEntry, SkipReason } from './types';

const NOTE_SEPARATOR = ' · ';

/**
 * `answers` must include the answer to every question of the file. An absent
 * date order or separator therefore means that each choice reads the same.
 */
export function createRecordConverter(
  layout: ColumnLayout,
  answers: Answers,
  resolveCurrency: CurrencyResolver,
): (record: CsvRecord) => PlannedEntry | SkipReason {
  const { dateOrder = 'dmy', decimalSeparator = 'point' } = answers;
  const readTexts = createTextReader(layout);
  return record => {
    const type = resolveRowType(record, answers);
    if (type === 'transfer') {
      return 'transfer';
    }
    const date = resolveDate(record.date, dateOrder);
    const currency = resolveCurrency(record);
    if (!date || !currency.code) {
      return date ? 'unreadableCurrency' : 'unreadableDate';
    }
    const { amountMinor, isRounded } = toMinorUnits(
      record.amount.readings[decimalSeparator],
      getFractionDigits(currency.code),
    );
    if (!isValidAmount(amountMinor)) {
      return amountMinor === 0 ? 'missingAmount' : 'amountTooLarge';
    }
    const { note, tagNames, bookName, adjustments } = readTexts(record);
    if (isRounded) {
      adjustments.push('amountRounded');
    }
    if (record.declaredType && record.declaredType !== type) {
      adjustments.push('typeReversed');
    }
    return {
      row: record.row,
      date,
      type,
      amountMinor,
      currency: currency.code,
      isCurrencyAssumed: currency.isAssumed,
      note,
      tagNames,
      bookName,
      adjustments,
    };
  };
}

function createTextReader(
  layout: ColumnLayout,
): (
  record: CsvRecord,
) => Pick<PlannedEntry, 'note' | 'tagNames' | 'bookName' | 'adjustments'> {
  const parseTags = createTagParser();
  return ({ row, noteParts }) => {
    const tags = parseTags(getCells(row, layout.indexes.tags).join());
    const fullNote = noteParts
      .map(part => (layout.isOwnExport ? part : collapseWhitespace(part)))
      .map(unescapeText)
      .filter((part, index, parts) => part && parts.indexOf(part) === index)
      .join(NOTE_SEPARATOR);
    const note =
      fullNote.length > MAX_NOTE_LENGTH
        ? truncateText(fullNote, MAX_NOTE_LENGTH)
        : fullNote;
    return {
      note,
      tagNames: tags.tagNames,
      bookName: unescapeText(layout.getCell(row, 'book')),
      adjustments: tags.adjustments.concat(
        note === fullNote ? [] : ['noteShortened'],
      ),
    };
  };
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function unescapeText(cell: string): string {
  return unescapeFormula(removeNullCharacters(cell));
}
