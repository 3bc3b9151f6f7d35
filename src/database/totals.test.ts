import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { isDisplayableAmount, MAX_AMOUNT_MINOR } from '../domain/money';
import { getDayTotals, getMonthTotals } from './totals';

async function getTotalsOfEntries(entries, books = [TEST_BOOK]) {
  const database = await createTestDatabase({ books, entries });
  return getMonthTotals(database, TEST_BOOK.id, TEST_MONTH);
}

const buildLargestEntries = type =>
  Array.from({ length: 9009 }, () =>
    buildEntry({ type, amountMinor: MAX_AMOUNT_MINOR }),
  );

describe('getMonthTotals', () => {
  it('returns zeros for an empty month', async () => {
    expect(await getTotalsOfEntries([])).toEqual({
      incomeMinor: 0,
      expenseMinor: 0,
      balanceMinor: 0,
    });
  });

  it('subtracts expense from an income above 32 bits', async () => {
    const totals = await getTotalsOfEntries([
      buildEntry({ type: 'income', amountMinor: 3_000_000_000 }),
      buildEntry({ amountMinor: 1 }),
    ]);

    expect(totals).toEqual({
      incomeMinor: 3_000_000_000,
      expenseMinor: 1,
      balanceMinor: 2_999_999_999,
    });
  });

  it('ignores other books', async () => {
    const otherBook = buildBook();

    const totals = await getTotalsOfEntries(
      [buildEntry({ bookId: otherBook.id })],
      [TEST_BOOK, otherBook],
    );

    expect(totals.expenseMinor).toBe(0);
  });

  it('returns a total too large to show for 9,009 maximum amounts', async () => {
    const totals = await getTotalsOfEntries(buildLargestEntries('expense'));

    expect(isDisplayableAmount(totals.expenseMinor)).toBe(false);
  });

  it('keeps the balance exact when both sums exceed 2^53', async () => {
    const totals = await getTotalsOfEntries([
      ...buildLargestEntries('income'),
      ...buildLargestEntries('expense'),
      buildEntry({ amountMinor: 1 }),
    ]);

    expect(totals.balanceMinor).toBe(-1);
  });
});

describe('getDayTotals', () => {
  it('sums each day that has entries', async () => {
    const database = await createTestDatabase({
      entries: [
        buildEntry({ date: '2026-10-31', amountMinor: 100 }),
        buildEntry({ date: '2026-10-31', amountMinor: 250 }),
        buildEntry({ date: '2026-10-01', amountMinor: 900, type: 'income' }),
      ],
    });

    expect(
      await getDayTotals(database, TEST_BOOK.id, TEST_MONTH),
    ).toMatchObject([
      { date: '2026-10-01', balanceMinor: 900 },
      { date: '2026-10-31', balanceMinor: -350 },
    ]);
  });
});
