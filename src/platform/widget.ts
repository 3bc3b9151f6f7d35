import type { MonthKey, Timestamp } from '../domain/types';

/** Formatted for display. */
export interface WidgetAmounts {
  balance: string;
  /** The suffix of `balance` that is drawn in a smaller size. */
  balanceFraction: string;
  income: string;
  expense: string;
}

/**
 * Everything that a widget draws. `WidgetSnapshot.swift` and
 * `WidgetSnapshot.kt` decode it.
 */
export interface WidgetSnapshot {
  bookName: string;
  color: string;
  currency: string;
  gradientLight: string[];
  gradientDark: string[];
  /** The current and later months that have entries. */
  months: Record<MonthKey, WidgetAmounts>;
  /** Shown for a month that is missing from `months`. */
  defaultAmounts: WidgetAmounts;
  /** The label above the balance, for January to December. */
  balanceLabels: string[];
  incomeLabel: string;
  expenseLabel: string;
  addEntryLabel: string;
  homeUrl: string;
  addEntryUrl: string;
  updatedAt: Timestamp;
}

export interface WidgetHost {
  /** Stores a serialized `WidgetSnapshot` and redraws every widget. */
  setSnapshot(snapshotJson: string): Promise<void>;
}
