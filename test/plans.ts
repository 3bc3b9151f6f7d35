import { insertPlan } from '../dev/data/plans';
import { listEntries } from '../src/database/entries';
import { ALL_TIME } from '../src/domain/dates';
import { createId } from '../src/domain/ids';
import { TEST_BOOK } from './builders';
import { createTestContext } from './createTestContext';

export function buildBudget(overrides = {}) {
  return {
    id: createId(),
    bookId: TEST_BOOK.id,
    tagName: 'food',
    limitMinor: 10000,
    ...overrides,
  };
}

/** `anchorDate` defaults to `nextDate`. */
export function buildRule({ nextDate = '2026-11-01', ...overrides } = {}) {
  return {
    id: createId(),
    bookId: TEST_BOOK.id,
    type: 'expense',
    amountMinor: 98000,
    note: 'Rent',
    tagNames: [],
    frequency: 'monthly',
    anchorDate: nextDate,
    nextDate,
    lastPostedDate: null,
    isPaused: false,
    ...overrides,
  };
}

/** `createTestContext` with `budgets` and `rules`. */
export async function createPlanContext({
  budgets = [],
  rules = [],
  ...contextOptions
} = {}) {
  const context = await createTestContext(contextOptions);
  await insertPlan(context.database, { budgets, rules });
  return context;
}

/** Lists the date of each entry of the test book, oldest first. */
export async function listEntryDates(database) {
  const entries = await listEntries(database, TEST_BOOK.id, ALL_TIME);
  return entries.map(entry => entry.date).reverse();
}

export function setClockDate({ platform }, date) {
  platform.clock.setNow(new Date(`${date}T09:00:00`));
}
