/** A calendar date in the user's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A calendar month, as `YYYY-MM`. */
export type MonthKey = string;

/** An instant, as an ISO 8601 string in UTC. */
export type Timestamp = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type EntryType = 'income' | 'expense';

export interface Book {
  id: string;
  name: string;
  color: string;
  currency: string;
  sortOrder: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Entry {
  id: string;
  bookId: string;
  type: EntryType;
  amountMinor: number;
  date: LocalDate;
  /** Empty when the entry has no note. */
  note: string;
  /** Normalized names, in the order in which they were added. */
  tagNames: string[];
  /** True when a recurring rule posted the entry. */
  isRecurring: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Tag {
  id: string;
  name: string;
  usageCount: number;
}

export interface Totals {
  incomeMinor: number;
  /** Positive. */
  expenseMinor: number;
  balanceMinor: number;
}

export interface DayTotals extends Totals {
  date: LocalDate;
}

export interface Budget {
  id: string;
  bookId: string;
  /** Null for a budget on the whole book. */
  tagName: string | null;
  limitMinor: number;
}

export type Frequency = 'daily' | 'weekly' | 'biweekly' | 'monthly' | 'yearly';

export interface RecurringRule {
  id: string;
  bookId: string;
  type: EntryType;
  amountMinor: number;
  note: string;
  tagNames: string[];
  frequency: Frequency;
  /** Every occurrence is computed from this date. */
  anchorDate: LocalDate;
  /** The earliest occurrence that has not been posted. */
  nextDate: LocalDate;
  /** The date of the latest posted entry. Null when none is recorded. */
  lastPostedDate: LocalDate | null;
  isPaused: boolean;
}

export interface Settings {
  currentBookId: string | null;
  /** Null makes the widget follow the current book. */
  widgetBookId: string | null;
  /** Applies only while `lockEnabled` is true. */
  showWidgetAmounts: boolean;
  lockEnabled: boolean;
  biometricEnabled: boolean;
  failedAttempts: number;
  lockoutUntil: Timestamp | null;
  lastBackupAt: Timestamp | null;
  lastDropboxBackupAt: Timestamp | null;
  dropboxLinked: boolean;
  dailyBackupEnabled: boolean;
}

export type Appearance = 'system' | 'light' | 'dark';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
