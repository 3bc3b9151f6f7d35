import {
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
  TEST_TODAY,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { getMonthChanges } from './monthChanges';

const entries = [
  buildEntry({ date: '2026-09-22', amountMinor: 1000 }),
  buildEntry({ date: '2026-09-23', amountMinor: 7000 }),
  buildEntry({ date: '2026-10-22', amountMinor: 1500 }),
  buildEntry({ date: '2026-10-23', amountMinor: 500 }),
];

it.each([
  ['compares a month in progress up to today', TEST_MONTH, TEST_TODAY, 0.5],
  ['compares a finished month as a whole', TEST_MONTH, '2026-11-05', -0.75],
  ['gives no ratio after an empty month', '2026-09', TEST_TODAY, null],
  ['gives no ratio for an empty month', '2026-11', TEST_TODAY, null],
])('%s', async (_title, month, today, expectedRatio) => {
  const database = await createTestDatabase({ entries });

  expect(await getMonthChanges(database, TEST_BOOK.id, month, today)).toEqual({
    income: null,
    expense: expectedRatio,
  });
});
