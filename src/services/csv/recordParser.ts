import type { EntryType } from '../../domain/types';
import {
  isZeroAmount,
  parseAmountCell,
  type AmountCell,
} from './cells/amountCell';
import { createDateColumnParser, type DateCell } from './cells/dateCell';
import { getCells, type AmountColumn, type ColumnLayout } from './columnLayout';
import { createMarkerFinder } from './markerFinder';
import { createShiftDetector } from './shiftedCells';
import type { CsvRow, CsvTable, OptionalSkipReason, SkipReason } from './types';
import { FLAGS_BY_WORD, ROW_TYPES_BY_WORD } from './vocabulary/typeWords';

/** A row with a date and an amount, whose meaning may depend on answers. */
export interface CsvRecord {
  row: CsvRow;
  date: DateCell;
  amount: AmountCell;
  /** The type that a type word, a flag or the amount's column states. */
  declaredType: EntryType | undefined;
  /** The normalized text of the type column, or an empty string. */
  typeWord: string;
  /** From the currency column, the amount and the amount's header. */
  currencyMarks: string[];
  noteParts: string[];
}

/** Accounting formats write a zero as a dash, such as "$ -". */
const EMPTY_AMOUNT_PATTERN = /^[\s$€£¥₩–—-]*$/;

export function createRecordParser(
  table: CsvTable,
  layout: ColumnLayout,
  disabledSkipReasons: OptionalSkipReason[],
): (row: CsvRow) => CsvRecord | SkipReason {
  const parseDate = createDateColumnParser(layout.dateSamples);
  const findMarker = createMarkerFinder(table.rows, layout);
  const hasShiftedCells = createShiftDetector(table, layout);

  function getStatedType(row: CsvRow, typeWord: string): EntryType | undefined {
    const isIncome = FLAGS_BY_WORD.get(layout.getKeyword(row, 'incomeFlag'));
    if (isIncome !== undefined) {
      return isIncome ? 'income' : 'expense';
    }
    const rowType = ROW_TYPES_BY_WORD.get(typeWord);
    return rowType === 'transfer' ? undefined : rowType;
  }

  return row => {
    const marker = findMarker(row);
    if (marker && !disabledSkipReasons.includes(marker)) {
      return marker;
    }
    if (hasShiftedCells(row)) {
      return 'fieldCountMismatch';
    }
    const dateText = layout.getCell(row, 'date');
    const date = parseDate(dateText);
    if (!date) {
      return dateText === '' ? 'missingDate' : 'unreadableDate';
    }
    const amountResult = findAmount(row, layout.amountColumns);
    if (typeof amountResult === 'string') {
      return amountResult;
    }
    const { amount, column } = amountResult;
    const typeWord = layout.getKeyword(row, 'type');
    const hasTwoAmountColumns = layout.amountColumns.length > 1;
    return {
      row,
      date,
      amount,
      declaredType: hasTwoAmountColumns
        ? column.type
        : (getStatedType(row, typeWord) ?? column.type),
      typeWord,
      currencyMarks: [
        layout.getCell(row, 'currency'),
        amount.currencyMark,
        column.currencyMark,
      ].filter(mark => mark !== ''),
      noteParts: getCells(row, layout.indexes.note),
    };
  };
}

/** Finds the only amount of `row` that is not empty or zero. */
function findAmount(
  row: CsvRow,
  columns: AmountColumn[],
): { amount: AmountCell; column: AmountColumn } | SkipReason {
  const matches = [];
  for (const column of columns) {
    const cell = row.cells[column.index] ?? '';
    const amount = parseAmountCell(cell);
    if (!amount && !EMPTY_AMOUNT_PATTERN.test(cell)) {
      return 'unreadableAmount';
    }
    if (amount && !isZeroAmount(amount)) {
      matches.push({ amount, column });
    }
  }
  return matches.length > 1 ? 'twoAmounts' : (matches[0] ?? 'missingAmount');
}
