import {
  createAmountExpression,
  EMPTY_EXPRESSION,
  type AmountExpression,
} from './amountExpression';
import { createId } from './ids';
import { extractNoteTags, mergeTagNames } from './tagText';
import type {
  Entry,
  EntryType,
  Frequency,
  LocalDate,
  RecurringRule,
} from './types';

export type EditorTarget =
  | {
      kind: 'newEntry';
      bookId: string;
      type?: EntryType;
      date?: LocalDate;
      frequency?: Frequency;
    }
  | { kind: 'entry'; entry: Entry }
  | { kind: 'recurringRule'; rule: RecurringRule };

/** The values of the entry editor's form. */
export interface EntryDraft {
  /** Fixed when the draft starts, so a repeated save writes one row. */
  id: string;
  type: EntryType;
  amount: AmountExpression;
  /** Null follows `getDefaultDate`, so "today" never goes stale. */
  date: LocalDate | null;
  frequency: Frequency | null;
  note: string;
  tagNames: string[];
  /** Text in the tag field that is not a tag yet. */
  tagText: string;
  /** The #tags of `note` that were moved to `tagNames` or removed. */
  consumedNoteTags: string[];
}

/** Targets with the same key share a kept draft. */
export function getDraftKey(target: EditorTarget): string {
  return target.kind === 'newEntry'
    ? `newEntry:${target.bookId}`
    : `${target.kind}:${getStoredRecord(target).id}`;
}

export function getTargetBookId(target: EditorTarget): string {
  return target.kind === 'newEntry'
    ? target.bookId
    : getStoredRecord(target).bookId;
}

function getStoredRecord(
  target: Exclude<EditorTarget, { kind: 'newEntry' }>,
): Entry | RecurringRule {
  return target.kind === 'entry' ? target.entry : target.rule;
}

export function getDefaultDate(
  target: EditorTarget,
  today: LocalDate,
): LocalDate {
  switch (target.kind) {
    case 'newEntry':
      return target.date ?? today;
    case 'entry':
      return target.entry.date;
    case 'recurringRule':
      return target.rule.nextDate;
  }
}

export function createDraft(
  target: EditorTarget,
  currency: string,
): EntryDraft {
  if (target.kind === 'newEntry') {
    return {
      id: createId(),
      type: target.type ?? 'expense',
      amount: EMPTY_EXPRESSION,
      date: null,
      frequency: target.frequency ?? null,
      note: '',
      tagNames: [],
      tagText: '',
      consumedNoteTags: [],
    };
  }
  const { id, type, amountMinor, note, tagNames } = getStoredRecord(target);
  return {
    id,
    type,
    amount: createAmountExpression(amountMinor, currency),
    date: null,
    frequency: target.kind === 'recurringRule' ? target.rule.frequency : null,
    note,
    tagNames,
    tagText: '',
    consumedNoteTags: extractNoteTags(note),
  };
}

/** Returns the chosen tags, then the #tags newly typed in the note. */
export function getDraftTagNames(
  draft: Pick<EntryDraft, 'note' | 'tagNames' | 'consumedNoteTags'>,
): string[] {
  const newNoteTags = extractNoteTags(draft.note).filter(
    name => !draft.consumedNoteTags.includes(name),
  );
  return mergeTagNames(draft.tagNames, newNoteTags);
}

export function isBlankDraft(draft: EntryDraft): boolean {
  const text = draft.amount.text + draft.note + draft.tagText;
  return text.trim() === '' && draft.tagNames.length === 0;
}

/** Compares only what the user sees. */
export function isSameDraft(first: EntryDraft, second: EntryDraft): boolean {
  return serializeDraft(first) === serializeDraft(second);
}

function serializeDraft(draft: EntryDraft): string {
  return JSON.stringify([
    draft.type,
    draft.amount.text,
    draft.date,
    draft.frequency,
    draft.note,
    draft.tagNames,
    draft.tagText,
  ]);
}
