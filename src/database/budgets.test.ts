import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import { buildBudget, createPlanContext } from '../../test/plans';
import { getMonthRange } from '../domain/dates';
import {
  deleteBudget,
  findExceededBudgets,
  listBudgetProgress,
  saveBudget,
} from './budgets';
import { getTagRanking } from './ranking';

function listBudgets(database) {
  return listBudgetProgress(database, TEST_BOOK.id, TEST_MONTH);
}

function buildFoodEntry(amountMinor, overrides = {}) {
  return buildEntry({ amountMinor, tagNames: ['food'], ...overrides });
}

describe('listBudgetProgress', () => {
  const otherBook = buildBook();
  const ledger = {
    books: [TEST_BOOK, otherBook],
    entries: [
      buildFoodEntry(1, { date: '2026-10-01' }),
      buildFoodEntry(2, { date: '2026-10-31', tagNames: ['travel', 'food'] }),
      buildEntry({ amountMinor: 4 }),
      buildFoodEntry(8, { type: 'income' }),
      buildFoodEntry(16, { date: '2026-09-30' }),
      buildFoodEntry(32, { bookId: otherBook.id }),
    ],
  };

  it("reports a tag's ranking total as spent", async () => {
    const { database } = await createPlanContext({
      ...ledger,
      budgets: [buildBudget()],
    });

    const [budget] = await listBudgets(database);

    const range = getMonthRange(TEST_MONTH);
    const ranking = await getTagRanking(
      database,
      TEST_BOOK.id,
      range,
      'expense',
    );
    expect(budget.spentMinor).toBe(3);
    expect(ranking.find(row => row.tagName === 'food').totalMinor).toBe(3);
  });

  it('counts each expense once in the whole-book budget', async () => {
    const { database } = await createPlanContext({
      ...ledger,
      budgets: [buildBudget({ tagName: null })],
    });

    expect(await listBudgets(database)).toMatchObject([{ spentMinor: 7 }]);
  });

  it('lists the whole book first, then the largest spent share', async () => {
    const { database } = await createPlanContext({
      ...ledger,
      budgets: [
        buildBudget({ tagName: 'books' }),
        buildBudget({ tagName: 'food', limitMinor: 10 }),
        buildBudget({ tagName: 'travel', limitMinor: 1 }),
        buildBudget({ tagName: null }),
        buildBudget({ tagName: 'hotel', bookId: otherBook.id }),
      ],
    });

    const budgets = await listBudgets(database);

    expect(budgets.map(budget => budget.tagName)).toEqual([
      null,
      'travel',
      'food',
      'books',
    ]);
  });
});

describe('saveBudget', () => {
  it('updates a stored budget', async () => {
    const budget = buildBudget();
    const { database } = await createPlanContext({ budgets: [budget] });
    const editedBudget = { ...budget, tagName: 'travel', limitMinor: 500 };

    await saveBudget(database, editedBudget);

    expect(await listBudgets(database)).toMatchObject([editedBudget]);
  });

  it.each(['food', null])(
    'rejects a second budget for tagName %s',
    async tagName => {
      const { database } = await createPlanContext({
        budgets: [buildBudget({ tagName })],
      });

      await expect(
        saveBudget(database, buildBudget({ tagName })),
      ).rejects.toThrow('UNIQUE');
    },
  );
});

describe('deleteBudget', () => {
  it('deletes only that budget', async () => {
    const budgets = [buildBudget(), buildBudget({ tagName: null })];
    const { database } = await createPlanContext({ budgets });

    await deleteBudget(database, budgets[0].id);

    expect(await listBudgets(database)).toMatchObject([budgets[1]]);
  });
});

describe('findExceededBudgets', () => {
  const storedEntry = buildFoodEntry(9000);

  async function findForEntry(
    entry,
    budgets = [buildBudget({ limitMinor: 10000 })],
  ) {
    const { database } = await createPlanContext({
      entries: [storedEntry],
      budgets,
    });
    return findExceededBudgets(database, entry);
  }

  it('returns each budget that the entry takes over its limit', async () => {
    const budgets = [
      buildBudget(),
      buildBudget({ tagName: null, limitMinor: 9000 }),
    ];

    expect(await findForEntry(buildFoodEntry(1001), budgets)).toMatchObject([
      { tagName: null, excessMinor: 1001 },
      { tagName: 'food', excessMinor: 1 },
    ]);
  });

  it.each([
    ['reaches the limit exactly', buildFoodEntry(1000)],
    ['is an income', buildFoodEntry(5000, { type: 'income' })],
    ['has another tag', buildFoodEntry(5000, { tagNames: ['travel'] })],
    ['is in another month', buildFoodEntry(5000, { date: '2026-11-01' })],
  ])('returns nothing when the entry %s', async (_, entry) => {
    expect(await findForEntry(entry)).toEqual([]);
  });

  it('replaces the stored amount of an edited entry', async () => {
    expect(
      await findForEntry({ ...storedEntry, amountMinor: 10050 }),
    ).toMatchObject([{ excessMinor: 50 }]);
  });

  it('omits a budget that was already over its limit', async () => {
    const budgets = [buildBudget({ limitMinor: 8000 })];

    expect(await findForEntry(buildFoodEntry(100), budgets)).toEqual([]);
  });
});
