import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import { failStatements } from '../../test/failStatements';
import { buildBudget, buildRule, createPlanContext } from '../../test/plans';
import { MAX_AMOUNT_MINOR } from '../domain/money';
import { listBudgetProgress } from './budgets';
import { listMonthEntries } from './entries';
import { listRecurringRules } from './recurringRules';
import { getTagReferences } from './tagReferences';
import { deleteTag, listTags, mergeTags, renameTag } from './tags';

/** Adds `tagIds`, keyed by tag name, to the context. */
async function createTagContext(options) {
  const context = await createPlanContext(options);
  const tags = await listTags(context.database);
  return {
    ...context,
    tagIds: Object.fromEntries(tags.map(tag => [tag.name, tag.id])),
  };
}

async function readBook(database, bookId = TEST_BOOK.id) {
  return {
    entries: await listMonthEntries(database, bookId, TEST_MONTH),
    rules: await listRecurringRules(database, bookId),
    budgets: await listBudgetProgress(database, bookId, TEST_MONTH),
  };
}

const CAFE_LEDGER = {
  entries: [buildEntry({ tagNames: ['cafe', 'work'] })],
  rules: [
    buildRule({ tagNames: ['cafe', 'work'] }),
    buildRule({ tagNames: ['coffee'] }),
  ],
  budgets: [buildBudget({ tagName: 'cafe' })],
};

describe('renameTag', () => {
  it('renames the tag in entries, rules and budgets', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await renameTag(database, tagIds.cafe, '카페');

    expect(await readBook(database)).toMatchObject({
      entries: [{ tagNames: ['카페', 'work'] }],
      rules: [{ tagNames: ['카페', 'work'] }, { tagNames: ['coffee'] }],
      budgets: [{ tagName: '카페', spentMinor: 1000 }],
    });
  });

  it.each([
    ['work', 'UNIQUE'],
    ['Tea', 'valid and normalized'],
    ['7-eleven', 'valid and normalized'],
  ])('rejects the name "%s"', async (newName, expectedMessage) => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await expect(renameTag(database, tagIds.cafe, newName)).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('mergeTags', () => {
  it('moves entries, rules and budgets, keeping the tag order', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await mergeTags(database, tagIds.cafe, tagIds.coffee);

    expect(await readBook(database)).toMatchObject({
      entries: [{ tagNames: ['coffee', 'work'] }],
      rules: [{ tagNames: ['coffee', 'work'] }, { tagNames: ['coffee'] }],
      budgets: [{ tagName: 'coffee', limitMinor: 10000 }],
    });
  });

  it('counts an entry once when it had both tags', async () => {
    const { database, tagIds } = await createTagContext({
      entries: [['cafe'], ['coffee'], ['cafe', 'coffee']].map(tagNames =>
        buildEntry({ tagNames }),
      ),
    });

    await mergeTags(database, tagIds.cafe, tagIds.coffee);

    expect(await listTags(database)).toMatchObject([
      { name: 'coffee', usageCount: 3 },
    ]);
  });

  it('adds the limits of two budgets only within one book', async () => {
    const otherBook = buildBook({ currency: 'KRW' });
    const { database, tagIds } = await createTagContext({
      books: [TEST_BOOK, otherBook],
      budgets: [
        buildBudget({ tagName: 'cafe', limitMinor: 100 }),
        buildBudget({ tagName: 'coffee', limitMinor: 20 }),
        buildBudget({ tagName: 'cafe', limitMinor: 3, bookId: otherBook.id }),
      ],
    });

    await mergeTags(database, tagIds.cafe, tagIds.coffee);

    expect(await readBook(database)).toMatchObject({
      budgets: [{ tagName: 'coffee', limitMinor: 120 }],
    });
    expect(await readBook(database, otherBook.id)).toMatchObject({
      budgets: [{ tagName: 'coffee', limitMinor: 3 }],
    });
  });

  it('caps the added limits at the largest amount', async () => {
    const { database, tagIds } = await createTagContext({
      budgets: ['cafe', 'coffee'].map(tagName =>
        buildBudget({ tagName, limitMinor: MAX_AMOUNT_MINOR - 1 }),
      ),
    });

    await mergeTags(database, tagIds.cafe, tagIds.coffee);

    expect(await readBook(database)).toMatchObject({
      budgets: [{ limitMinor: MAX_AMOUNT_MINOR }],
    });
  });

  it('rejects a merge of a tag into itself', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await expect(mergeTags(database, tagIds.cafe, tagIds.cafe)).rejects.toThrow(
      'must differ',
    );
  });

  it('rejects a target that is not stored', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await expect(mergeTags(database, tagIds.cafe, 'missing')).rejects.toThrow(
      'must match a stored tag',
    );
  });

  it('changes nothing when its last statement fails', async () => {
    const { database, connection, tagIds } =
      await createTagContext(CAFE_LEDGER);
    const expectedBook = await readBook(database);
    failStatements(connection, /DELETE FROM tag/);

    await expect(
      mergeTags(database, tagIds.cafe, tagIds.coffee),
    ).rejects.toThrow('SQLITE_IOERR');

    expect(await readBook(database)).toEqual(expectedBook);
  });
});

describe('deleteTag', () => {
  it('keeps entries and rules, and deletes the budget', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    await deleteTag(database, tagIds.cafe);

    expect(await readBook(database)).toMatchObject({
      entries: [{ tagNames: ['work'] }],
      rules: [{ tagNames: ['work'] }, { tagNames: ['coffee'] }],
      budgets: [],
    });
  });
});

describe('getTagReferences', () => {
  it('counts the rules and budgets of one tag', async () => {
    const { database, tagIds } = await createTagContext(CAFE_LEDGER);

    expect(await getTagReferences(database, tagIds.cafe, null)).toEqual({
      ruleCount: 1,
      budgetCount: 1,
      sharedBudgetCount: 0,
      sharedEntryCount: 0,
    });
  });

  it('counts what the tag shares with the merge target', async () => {
    const { database, tagIds } = await createTagContext({
      entries: [['cafe'], ['cafe', 'work']].map(tagNames =>
        buildEntry({ tagNames }),
      ),
      budgets: ['cafe', 'work'].map(tagName => buildBudget({ tagName })),
    });

    expect(
      await getTagReferences(database, tagIds.cafe, tagIds.work),
    ).toMatchObject({
      sharedBudgetCount: 1,
      sharedEntryCount: 1,
    });
  });
});
