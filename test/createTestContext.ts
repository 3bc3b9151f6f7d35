import { createNodeContext } from '../dev/createNodeContext';
import { insertLedger } from '../dev/data/generatedLedger';
import { TEST_BOOK, TEST_TODAY } from './builders';

/** Returns `{ database, platform, connection }` on real in-memory SQLite. */
export async function createTestContext({
  books = [TEST_BOOK],
  entries = [],
  now = new Date(`${TEST_TODAY}T09:41:00`),
  locale = undefined,
} = {}) {
  const context = await createNodeContext({ now, locale });
  await insertLedger(context.database, { books, entries });
  return context;
}

export async function createTestDatabase(options = {}) {
  const { database } = await createTestContext(options);
  return database;
}
