import type { BookInput } from '../../database/books';
import type { Entry, EntryType, LocalDate } from '../../domain/types';

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

/** Reasons that rest on a guess, which the user can turn off. */
export const OPTIONAL_SKIP_REASONS = [
  'duplicate',
  'transfer',
  'balanceCorrection',
  'excluded',
  'total',
] as const;

export type OptionalSkipReason = (typeof OPTIONAL_SKIP_REASONS)[number];

export type SkipReason =
  | OptionalSkipReason
  | 'repeatedHeader'
  | 'outsideTable'
  | 'unclosedQuote'
  | 'fieldCountMismatch'
  | 'missingDate'
  | 'unreadableDate'
  | 'missingAmount'
  | 'unreadableAmount'
  | 'twoAmounts'
  | 'amountTooLarge'
  | 'unreadableCurrency';

export type AdjustmentReason =
  | 'noteShortened'
  | 'tagShortened'
  | 'tagDropped'
  | 'bookNameShortened'
  | 'amountRounded'
  | 'typeReversed';

interface ReportedRow<Reason> extends CsvRow {
  reason: Reason;
}

export type SkippedRow = ReportedRow<SkipReason>;
export type AdjustedRow = ReportedRow<AdjustmentReason>;

export interface CsvColumn {
  /** Empty when the file has no header or the header cell is empty. */
  name: string;
  /** The non-empty values among the first rows. */
  sampleValues: string[];
}

export interface CsvTable {
  delimiter: string;
  columns: CsvColumn[];
  rows: CsvRow[];
  /** Rows that no column mapping can make readable. */
  skippedRows: SkippedRow[];
}

export const COLUMN_ROLES = [
  'date',
  'amount',
  'note',
  'tags',
  'type',
  'expenseAmount',
  'incomeAmount',
  'currency',
  'book',
  'incomeFlag',
  'transferFlag',
  'excludedFlag',
  'ignore',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export type DecimalSeparator = 'point' | 'comma';
export type RowType = EntryType | 'transfer';

/** The sign that turns a row of one type into an entry of the other. */
export type ReversalSign = 'negative' | 'positive' | 'none';

export interface Answers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  unsignedType?: EntryType;
  negativeType?: EntryType;
  expenseReversal?: ReversalSign;
  incomeReversal?: ReversalSign;
  [key: `typeWord:${string}`]: RowType | undefined;
  [key: `currency:${string}`]: string | undefined;
}

export interface Question {
  key: keyof Answers;
  kind: Exclude<keyof Answers, `${string}:${string}`> | 'typeWord' | 'currency';
  choices: string[];
  /** Undefined while neither the file nor the user has settled it. */
  answer: string | undefined;
  /** A cell whose meaning depends on the answer. */
  example: { line: number; text: string };
}

export interface ImportOptions {
  /** One role per column of the table. */
  columnRoles: ColumnRole[];
  answers: Answers;
  /** Applies to rows that name no currency. */
  defaultCurrency: string;
  /** The target book's id by `getBookKey`; null requests a new book. */
  targetBookIds: Record<string, string | null | undefined>;
  /** Precedes the currency code in the name of a new, unnamed book. */
  newBookPrefix: string;
  disabledSkipReasons: OptionalSkipReason[];
}

export interface PlannedEntry extends Pick<
  Entry,
  'date' | 'type' | 'amountMinor' | 'note' | 'tagNames'
> {
  row: CsvRow;
  currency: string;
  /** True when `currency` came from `ImportOptions.defaultCurrency`. */
  isCurrencyAssumed: boolean;
  /** Empty when the row names no book. */
  bookName: string;
  adjustments: AdjustmentReason[];
}

/** The entries of one book name and currency, and the book that gets them. */
export interface ImportTarget {
  /** The name in the file, or an empty string. */
  bookName: string;
  book: BookInput;
  isNewBook: boolean;
  isCurrencyAssumed: boolean;
  entries: PlannedEntry[];
}

export interface EntrySummary {
  incomeCount: number;
  expenseCount: number;
  incomeMinor: number;
  expenseMinor: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

export interface ImportPlan {
  targets: ImportTarget[];
  entryCount: number;
  skippedRows: SkippedRow[];
  adjustedRows: AdjustedRow[];
}

export type CsvAnalysis = { questions: Question[] } & (
  | { status: 'missingColumn'; role: 'date' | 'amount' }
  | { status: 'tooManyBooks' }
  | { status: 'openQuestion'; question: Question }
  | { status: 'ready'; plan: ImportPlan }
);
