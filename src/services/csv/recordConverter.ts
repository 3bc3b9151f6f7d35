import { getFractionDigits } from '../../domain/currencies';
import { isValidAmount } from '../../domain/money';
import { toMinorUnits } from './cells/amountCell';
import { resolveDate } from './cells/dateCell';
import type { ColumnLayout } from './columnLayout';
import type { CurrencyResolver } from './questions/currency';
import { resolveRowType } from './questions/entryType';
import type { CsvRecord } from './recordParser';
import { createTextReader } from './textReader';
import type { Answers, PlannedEntry, SkipReason } from './types';

export type RecordConverter = (record: CsvRecord) => PlannedEntry | SkipReason;

/**
 * `answers` must include the answer to every question of the file. An absent
 * date order or separator therefore means that each choice reads the same.
 */
export function createRecordConverter(
  layout: ColumnLayout,
  answers: Answers,
  resolveCurrency: CurrencyResolver,
): RecordConverter {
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
