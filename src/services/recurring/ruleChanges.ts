import type { Database, SqlReader } from '../../database/database';
import { upsertEntries, type EntryInput } from '../../database/entries';
import { findEntry } from '../../database/findEntry';
import {
  findRecurringRule,
  upsertRecurringRule,
} from '../../database/recurringRules';
import { toLocalDate } from '../../domain/dates';
import {
  advanceSchedule,
  applyScheduleEdit,
  createScheduleAfter,
  skipPastOccurrences,
  type Schedule,
} from '../../domain/recurrence';
import type { Frequency, LocalDate, RecurringRule } from '../../domain/types';
import type { ServiceContext } from '../types';

export interface RepeatingEntry {
  entry: EntryInput;
  frequency: Frequency;
}

export interface RuleEdit {
  /** The rule as it was when its editor opened. */
  initialRule: RecurringRule;
  values: Pick<
    RecurringRule,
    'type' | 'amountMinor' | 'note' | 'tagNames' | 'frequency' | 'nextDate'
  >;
}

/**
 * Saves `entry` as the first occurrence of a rule. The rule takes the entry's
 * id, so a repeated call updates it instead of creating a second rule.
 */
export function saveRepeatingEntry(
  { database, platform }: ServiceContext,
  repeatingEntry: RepeatingEntry,
): Promise<void> {
  const { entry } = repeatingEntry;
  const today = toLocalDate(platform.clock.getNow());
  return database.runTransaction(async transaction => {
    const schedule = await getEntrySchedule(transaction, repeatingEntry, today);
    await upsertEntries(transaction, [{ ...entry, isRecurring: true }]);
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

/**
 * A new entry repeats from its own date, even a past one. A stored entry
 * repeats from today, because the user has already recorded the time between.
 */
async function getEntrySchedule(
  reader: SqlReader,
  { entry, frequency }: RepeatingEntry,
  today: LocalDate,
): Promise<Schedule> {
  const schedule = createScheduleAfter(frequency, entry.date);
  const storedRule = await findRecurringRule(reader, entry.id);
  if (storedRule) {
    const isRepeatedSave =
      !storedRule.isPaused &&
      storedRule.frequency === frequency &&
      storedRule.anchorDate === entry.date;
    return isRepeatedSave ? storedRule : advanceSchedule(schedule, today);
  }
  const storedEntry = await findEntry(reader, entry.id);
  return storedEntry ? skipPastOccurrences(schedule, today) : schedule;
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
