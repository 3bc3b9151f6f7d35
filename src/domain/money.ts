import { getFractionDigits } from './currencies';
import type { EntryType } from './types';

export const MAX_AMOUNT_MINOR = 999_999_999_999;

/** A double keeps 15 significant decimal digits through a division. */
const MAX_DISPLAYABLE_MINOR = 10 ** 15 - 1;

export function isValidAmount(amountMinor: number): boolean {
  return (
    Number.isInteger(amountMinor) &&
    amountMinor >= 1 &&
    amountMinor <= MAX_AMOUNT_MINOR
  );
}

export function isDisplayableAmount(amountMinor: number): boolean {
  return Math.abs(amountMinor) <= MAX_DISPLAYABLE_MINOR;
}

/** Returns `amountMinor` negated when `type` is expense. */
export function getSignedAmount(type: EntryType, amountMinor: number): number {
  return type === 'expense' ? -amountMinor : amountMinor;
}

/** For display only: the result is not exact enough for arithmetic. */
export function toMajorUnits(amountMinor: number, currency: string): number {
  return amountMinor / 10 ** getFractionDigits(currency);
}

/** Writes a non-negative amount with a decimal point and no grouping. */
export function toDecimalString(amountMinor: number, currency: string): string {
  const fractionDigits = getFractionDigits(currency);
  if (fractionDigits === 0) {
    return String(amountMinor);
  }
  const digits = String(amountMinor).padStart(fractionDigits + 1, '0');
  return `${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
}

/** Returns the relative change, or null when `previousMinor` is zero. */
export function getChangeRatio(
  currentMinor: number,
  previousMinor: number,
): number | null {
  return previousMinor === 0
    ? null
    : (currentMinor - previousMinor) / previousMinor;
}
