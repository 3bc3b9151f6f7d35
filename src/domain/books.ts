import {
  countCodePoints,
  MAX_BOOK_NAME_LENGTH,
  removeNullCharacters,
} from './text';
import type { Book } from './types';

/** The counts of the rows that belong to one book. */
export interface BookUsage {
  entryCount: number;
  budgetCount: number;
  recurringRuleCount: number;
}

export type CurrencyLockReason = 'entries' | 'budgets' | 'recurringRules';

/** Falls back to the first book when `currentBookId` matches none. */
export function getCurrentBook(
  books: Book[],
  currentBookId: string | null,
): Book {
  return books.find(book => book.id === currentBookId) ?? books[0];
}

export function canDeleteBook(books: Book[]): boolean {
  return books.length > 1;
}

/** Returns the rows whose amounts a currency change would reinterpret. */
export function getCurrencyLockReason(
  usage: BookUsage,
): CurrencyLockReason | null {
  if (usage.entryCount > 0) {
    return 'entries';
  }
  if (usage.budgetCount > 0) {
    return 'budgets';
  }
  return usage.recurringRuleCount > 0 ? 'recurringRules' : null;
}

/** Returns the stored form of a typed name, without validating it. */
export function normalizeBookName(text: string): string {
  return removeNullCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Returns null when the normalized `name` is a valid book name. */
export function validateBookName(name: string): 'empty' | 'tooLong' | null {
  if (name === '') {
    return 'empty';
  }
  return countCodePoints(name) > MAX_BOOK_NAME_LENGTH ? 'tooLong' : null;
}
