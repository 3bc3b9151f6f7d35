import { parseAmountCell } from '../cells/amountCell';
import { createDateParser } from '../cells/dateCell';
import { listHeaderRoles } from '../cells/headerCell';
import { AMOUNT_ROLES } from '../columnRoles';

/** The number of leading rows that decide the delimiter and the header. */
export const SAMPLE_ROW_COUNT = 100;

export function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** True when one of `cells` is a date and another is an amount. */
export function isDataRow(cells: string[]): boolean {
  const dateIndex = cells.findIndex(createDateParser());
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
  );
}

/** True when `cells` hold several texts and no date or amount. */
export function isTextRow(cells: string[]): boolean {
  return (
    !cells.some(parseAmountCell) &&
    !cells.some(createDateParser()) &&
    countFilledCells(cells) >= 2
  );
}

/** True when `cells` name both a date column and an amount column. */
export function isKnownHeader(cells: string[]): boolean {
  if (cells.some(cell => /^\s*\d/.test(cell))) {
    return false;
  }
  const roles = isTextRow(cells) ? cells.flatMap(listHeaderRoles) : [];
  return (
    roles.includes('date') && roles.some(role => AMOUNT_ROLES.includes(role))
  );
}
