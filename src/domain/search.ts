import { ALL_TIME } from './dates';
import type { DateRange, EntryType, Totals } from './types';

/** An entry matches when it meets every condition. */
export interface SearchCriteria {
  /** Null searches all books. */
  bookId: string | null;
  tagNames: string[];
  excludedTagNames: string[];
  isUntagged: boolean;
  /** Each word is a substring of the note or the whole name of a tag. */
  words: string[];
  range: DateRange;
  type: EntryType | null;
}

/** Matches every entry of every book. */
export const EMPTY_CRITERIA: SearchCriteria = {
  bookId: null,
  tagNames: [],
  excludedTagNames: [],
  isUntagged: false,
  words: [],
  range: ALL_TIME,
  type: null,
};

export interface CurrencyTotals extends Totals {
  currency: string;
  entryCount: number;
  bookCount: number;
}

export function hasBothTypes(totals: Omit<Totals, 'balanceMinor'>): boolean {
  return totals.incomeMinor > 0 && totals.expenseMinor > 0;
}
