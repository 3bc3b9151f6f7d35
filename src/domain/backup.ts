import type { Book, Budget, Entry, RecurringRule, Timestamp } from './types';

export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_JSON_NAME = 'backup.json';

/** The size limit of `backup.json`, unzipped. */
export const MAX_BACKUP_MIB = 128;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MIB * 1024 * 1024;

interface RowTimestamps {
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

type BackupEntry = Omit<Entry, 'tagNames'>;

interface BackupTag {
  id: string;
  name: string;
  createdAt: Timestamp;
}

interface BackupEntryTag {
  entryId: string;
  tagId: string;
}

interface BackupBudget extends Omit<Budget, 'tagName'>, RowTimestamps {
  /** Null for a budget on the whole book. */
  tagId: string | null;
}

interface BackupRecurringRule
  extends Omit<RecurringRule, 'tagNames'>, RowTimestamps {
  tagIds: string[];
}

export interface BackupRows {
  books: Book[];
  entries: BackupEntry[];
  tags: BackupTag[];
  /** The links of one entry are in the order of its tags. */
  entryTags: BackupEntryTag[];
  budgets: BackupBudget[];
  recurringRules: BackupRecurringRule[];
}

export interface BackupHeader {
  formatVersion: number;
  createdAt: Timestamp;
  appVersion: string;
}

/** A validated `backup.json`, with the defaults of its optional fields. */
export interface BackupFile extends BackupHeader, BackupRows {}
