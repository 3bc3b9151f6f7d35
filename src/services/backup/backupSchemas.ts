import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { isCurrencyCode } from '../../domain/currencies';
import { isValidLocalDate } from '../../domain/dates';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { FREQUENCIES } from '../../domain/recurrence';
import {
  MAX_TAGS_PER_ENTRY,
  normalizeTagName,
  validateTagName,
} from '../../domain/tags';
import {
  countCodePoints,
  MAX_BOOK_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  removeNullCharacters,
} from '../../domain/text';

function createTextSchema(maxCodePoints: number): z.ZodString {
  return z
    .string()
    .overwrite(removeNullCharacters)
    .refine(
      text =>
        text.length <= maxCodePoints || countCodePoints(text) <= maxCodePoints,
      `must have at most ${maxCodePoints} code points`,
    );
}

/** SQLite does not return U+0000 or an unpaired surrogate unchanged. */
const id = z.string().regex(/^[^\0\uD800-\uDFFF]+$/u);
/** `validateBackup` checks that the referenced row exists. */
const reference = z.string();
const amountMinor = z.int().min(1).max(MAX_AMOUNT_MINOR);
const entryType = z.enum(['income', 'expense']);
const localDate = z.string().refine(isValidLocalDate, 'must be a date');
const note = createTextSchema(MAX_NOTE_LENGTH)
  .nullish()
  .transform(text => text ?? '');
/** Stored in UTC, because timestamps are compared as text. */
const timestamp = z.union([
  z.iso.datetime(),
  z
    .string()
    .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(Z|[+-]\d\d(:?\d\d)?)?$/)
    .transform(text => parseISO(text))
    .pipe(z.date())
    .transform(date => date.toISOString()),
]);
const rowTimestamps = { createdAt: timestamp, updatedAt: timestamp };
/** The elements are validated later, in batches. */
const rowArray = z.custom<unknown[]>(Array.isArray, 'must be an array');

export const versionSchema = z.object({ formatVersion: z.int().min(1) });

export const fileSchema = versionSchema.extend({
  createdAt: timestamp,
  appVersion: z.string(),
  books: rowArray.refine(books => books.length > 0, 'must not be empty'),
  entries: rowArray,
  tags: rowArray,
  entryTags: rowArray,
  budgets: rowArray.default([]),
  recurringRules: rowArray.default([]),
});

export const bookSchema = z.object({
  id,
  name: createTextSchema(MAX_BOOK_NAME_LENGTH).min(1),
  color: z.string().regex(/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i),
  currency: z.string().refine(isCurrencyCode, 'must be an ISO 4217 code'),
  sortOrder: z.int(),
  ...rowTimestamps,
});

export const entrySchema = z.object({
  id,
  bookId: reference,
  type: entryType,
  amountMinor,
  date: localDate,
  note,
  isRecurring: z.boolean().default(false),
  ...rowTimestamps,
});

export const tagSchema = z.object({
  id,
  name: z
    .string()
    .overwrite(normalizeTagName)
    .refine(name => validateTagName(name) === null, 'must be a tag name'),
  createdAt: timestamp,
});

export const entryTagSchema = z.object({
  entryId: reference,
  tagId: reference,
});

export const budgetSchema = z.object({
  id,
  bookId: reference,
  tagId: reference.nullable().default(null),
  limitMinor: amountMinor,
  ...rowTimestamps,
});

export const recurringRuleSchema = z.object({
  id,
  bookId: reference,
  type: entryType,
  amountMinor,
  note,
  tagIds: z
    .array(reference)
    .max(MAX_TAGS_PER_ENTRY)
    .refine(ids => new Set(ids).size === ids.length, 'must be distinct'),
  frequency: z.enum(FREQUENCIES),
  anchorDate: localDate,
  nextDate: localDate,
  lastPostedDate: localDate.nullable().default(null),
  isPaused: z.boolean(),
  ...rowTimestamps,
});
