import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { getMonthRange } from '../domain/dates';
import { getTagRanking } from './ranking';

const OTHER_BOOK = buildBook();

async function rankEntries(overrides, type = 'expense') {
  const database = await createTestDatabase({
    books: [TEST_BOOK, OTHER_BOOK],
    entries: overrides.map(entry => buildEntry(entry)),
  });
  return getTagRanking(database, TEST_BOOK.id, getMonthRange(TEST_MONTH), type);
}

describe('getTagRanking', () => {
  it('counts an entry fully toward each of its tags', async () => {
    const ranking = await rankEntries([
      { amountMinor: 30, tagNames: ['food'] },
      { amountMinor: 50, tagNames: ['travel'] },
      { amountMinor: 20, tagNames: ['food', 'travel'] },
    ]);

    expect(ranking).toEqual([
      { tagName: 'travel', totalMinor: 70, entryCount: 2 },
      { tagName: 'food', totalMinor: 50, entryCount: 2 },
    ]);
  });

  it('ranks untagged entries together by their total', async () => {
    const ranking = await rankEntries([{ tagNames: ['food'] }, {}, {}]);

    expect(ranking[0]).toEqual({
      tagName: null,
      totalMinor: 2000,
      entryCount: 2,
    });
  });

  it('orders ties by name, with untagged entries last', async () => {
    const ranking = await rankEntries([
      {},
      { tagNames: ['zoo', 'art', 'gym'] },
    ]);

    expect(ranking.map(row => row.tagName)).toEqual([
      'art',
      'gym',
      'zoo',
      null,
    ]);
  });

  it('covers only the given book, range and type', async () => {
    const income = { type: 'income', tagNames: ['salary'] };
    const ranking = await rankEntries(
      [
        { ...income, date: '2026-10-01' },
        { ...income, date: '2026-10-31' },
        { ...income, date: '2026-09-30' },
        { ...income, date: '2026-11-01' },
        { ...income, bookId: OTHER_BOOK.id },
        { ...income, type: 'expense' },
      ],
      'income',
    );

    expect(ranking).toEqual([
      { tagName: 'salary', totalMinor: 2000, entryCount: 2 },
    ]);
  });
});
