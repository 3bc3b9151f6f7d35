import type { Database } from '../../database/database';
import { upsertEntries, type EntryInput } from '../../database/entries';
import { findEntry } from '../../database/findEntry';
import {
  findRecurringRule,
  upsertRecurringRule,
} from '../../database/recurringRules';
import { toLocalDate } from '../../domain/dates';
import {
  applyScheduleEdit,
  createSchedule,
  createScheduleAfter,
  skipPastOccurrences,
  skipPostedDates,
  type Schedule,
} from '../../domain/recurrence';
import type { Frequency, LocalDate, RecurringRule } from '../../domain/types';
import type { ServiceContext } from '../types';

interface RepeatingEntry {
  entry: EntryInput;
  frequency: Frequency;
}

interface RuleEdit {
  /** The rule as it was when its editor opened. */
  initialRule: RecurringRule;
  values: Pick<
    RecurringRule,
    'type' | 'amountMinor' | 'note' | 'tagNames' | 'frequency' | 'nextDate'
  >;
}

/**
 * Saves a rule whose first occurrence is `entry`. A new entry dated after today
 * is left for the rule to post. The rule takes the entry's id, so a repeated
 * call updates it instead of creating a second rule.
 */
export function saveRepeatingEntry(
  { database, platform }: ServiceContext,
  repeatingEntry: RepeatingEntry,
): Promise<void> {
  const { entry } = repeatingEntry;
  const today = toLocalDate(platform.clock.getNow());
  return database.runTransaction(async transaction => {
    const storedEntry = await findEntry(transaction, entry.id);
    const storedRule = await findRecurringRule(transaction, entry.id);
    if (storedEntry || (!storedRule && entry.date <= today)) {
      await upsertEntries(transaction, [{ ...entry, isRecurring: true }]);
    }
    const schedule =
      storedEntry || storedRule
        ? getStoredEntrySchedule(repeatingEntry, storedRule, today)
        : getNewEntrySchedule(repeatingEntry, today);
    await upsertRecurringRule(transaction, {
      ...schedule,
      ...entry,
      isPaused: false,
    });
  });
}

/** Changes future occurrences only. */
export function saveRecurringRule(
  { database }: ServiceContext,
  { initialRule, values }: RuleEdit,
): Promise<void> {
  const { type, amountMinor, note, tagNames } = values;
  return updateRule(database, initialRule.id, storedRule => ({
    ...storedRule,
    ...applyScheduleEdit(storedRule, initialRule, values),
    type,
    amountMinor,
    note,
    tagNames,
  }));
}

export function pauseRecurringRule(
  { database }: ServiceContext,
  ruleId: string,
): Promise<void> {
  return updateRule(database, ruleId, rule => ({ ...rule, isPaused: true }));
}

/** Skips the occurrences before today. */
export function resumeRecurringRule(
  { database, platform }: ServiceContext,
  ruleId: string,
): Promise<void> {
  const today = toLocalDate(platform.clock.getNow());
  return updateRule(database, ruleId, rule =>
    skipPastOccurrences({ ...rule, isPaused: false }, today),
  );
}

/** Repeats from the entry's own date, even a past one. */
function getNewEntrySchedule(
  { entry, frequency }: RepeatingEntry,
  today: LocalDate,
): Schedule {
  return entry.date <= today
    ? createScheduleAfter(frequency, entry.date)
    : createSchedule(frequency, entry.date);
}

/** Repeats from today, because the user has recorded the time before it. */
function getStoredEntrySchedule(
  { entry, frequency }: RepeatingEntry,
  storedRule: RecurringRule | undefined,
  today: LocalDate,
): Schedule {
  const schedule = skipPastOccurrences(
    createScheduleAfter(frequency, entry.date),
    today,
  );
  if (!storedRule) {
    return schedule;
  }
  const isRepeatedSave =
    !storedRule.isPaused &&
    storedRule.frequency === frequency &&
    storedRule.anchorDate === entry.date;
  return isRepeatedSave ? storedRule : skipPostedDates(schedule, storedRule);
}

function updateRule(
  database: Database,
  ruleId: string,
  getUpdatedRule: (storedRule: RecurringRule) => RecurringRule,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const storedRule = await findRecurringRule(transaction, ruleId);
    if (!storedRule) {
      throw new RangeError(`ruleId must match a stored rule, got "${ruleId}"`);
    }
    await upsertRecurringRule(transaction, getUpdatedRule(storedRule));
  });
}
