import { upsertBudget } from '../../src/database/budgets';
import type { Database } from '../../src/database/database';
import type { EntryInput } from '../../src/database/entries';
import { upsertRecurringRule } from '../../src/database/recurringRules';
import { createId } from '../../src/domain/ids';
import { MAX_AMOUNT_MINOR } from '../../src/domain/money';
import { createScheduleAfter } from '../../src/domain/recurrence';
import type {
  Budget,
  Frequency,
  LocalDate,
  RecurringRule,
} from '../../src/domain/types';
import type { Ledger } from './generatedLedger';

/** The budgets and rules of a data set. No rule is due on its first day. */
interface Plan {
  budgets: Budget[];
  rules: RecurringRule[];
}

const SAMPLE_LIMITS_MINOR = {
  dining: 18000,
  coffee: 11000,
  groceries: 58000,
  transport: 25000,
};

function buildRule(lastEntry: EntryInput, frequency: Frequency): RecurringRule {
  return {
    ...lastEntry,
    ...createScheduleAfter(frequency, lastEntry.date),
    id: createId(),
    isPaused: false,
  };
}

/** Continues the monthly entries of `ledger`, and adds one paused rule. */
export function buildSamplePlan(ledger: Ledger, today: LocalDate): Plan {
  const bookId = ledger.books[0].id;
  const monthlyRules = ledger.entries
    .filter(entry => entry.isRecurring)
    .map(entry => buildRule(entry, 'monthly'))
    .filter(rule => rule.nextDate > today);
  const pausedRule: RecurringRule = {
    ...createScheduleAfter('weekly', today),
    id: createId(),
    bookId,
    type: 'expense',
    amountMinor: 2800,
    note: 'Vegetable box',
    tagNames: ['groceries'],
    isPaused: true,
  };
  return {
    budgets: Object.entries(SAMPLE_LIMITS_MINOR).map(
      ([tagName, limitMinor]) => ({
        id: createId(),
        bookId,
        tagName,
        limitMinor,
      }),
    ),
    rules: [...monthlyRules, pausedRule],
  };
}

/** Repeats today's entries of `ledger`. Every limit is the largest amount. */
export function buildLongestPlan(ledger: Ledger, today: LocalDate): Plan {
  const tagNames = [null, ledger.entries[0].tagNames[0]];
  return {
    budgets: ledger.books.flatMap(book =>
      tagNames.map(tagName => ({
        id: createId(),
        bookId: book.id,
        tagName,
        limitMinor: MAX_AMOUNT_MINOR,
      })),
    ),
    rules: ledger.entries
      .filter(entry => entry.date === today)
      .map(entry => buildRule(entry, 'daily')),
  };
}

export function insertPlan(database: Database, plan: Plan): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const budget of plan.budgets) {
      await upsertBudget(transaction, budget);
    }
    for (const rule of plan.rules) {
      await upsertRecurringRule(transaction, rule);
    }
  });
}
