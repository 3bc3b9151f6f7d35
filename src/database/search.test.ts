import { buildBook, buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { listAllMatches } from '../../test/listAllMatches';
import { EMPTY_CRITERIA } from '../domain/search';
import { getSearchTotals, SEARCH_PAGE_SIZE, searchEntries } from './search';

const KRW_BOOK = buildBook({ currency: 'KRW' });
const SECOND_USD_BOOK = buildBook();

function createLedger(overrides) {
  return createTestDatabase({
    books: [TEST_BOOK, KRW_BOOK, SECOND_USD_BOOK],
    entries: overrides.map(entry => buildEntry(entry)),
  });
}

async function searchNotes(overrides, criteria) {
  const database = await createLedger(overrides);
  const entries = await searchEntries(database, {
    ...EMPTY_CRITERIA,
    ...criteria,
  });
  return entries.map(entry => entry.note).sort();
}

describe('searchEntries', () => {
  const taggedEntries = [
    { note: 'a', tagNames: ['food'] },
    { note: 'b', tagNames: ['food', 'work'] },
    { note: 'c', tagNames: ['seafood', 'work'], type: 'income' },
    { note: 'd', date: '2026-09-30', bookId: KRW_BOOK.id },
  ];

  it.each([
    [{ tagNames: ['food'] }, ['a', 'b']],
    [{ tagNames: ['food', 'work'] }, ['b']],
    [{ tagNames: ['foo'] }, []],
    [{ tagNames: ['food', 'missing'] }, []],
    [{ tagNames: ['food'], excludedTagNames: ['work'] }, ['a']],
    [{ excludedTagNames: ['work', 'missing'] }, ['a', 'd']],
    [{ isUntagged: true }, ['d']],
    [{ words: ['FOOD'] }, ['a', 'b']],
    [{ words: ['foo'] }, []],
    [{ type: 'income' }, ['c']],
    [{ range: { startDate: '2026-09-30', endDate: '2026-09-30' } }, ['d']],
    [{ bookId: TEST_BOOK.id }, ['a', 'b', 'c']],
  ])('filters by %j', async (criteria, expectedNotes) => {
    expect(await searchNotes(taggedEntries, criteria)).toEqual(expectedNotes);
  });

  it.each([
    ['CAFÉ', 'café'],
    ['cafe\u0301', 'Le Café'],
    ['еда', 'ЕДА'],
    ['STRASSE', 'Hauptstraße'],
    ['점심', '회사 점심값'],
    ['ｌｕｎｃｈ', 'Lunch'],
    ['_', 'a_b'],
    ['%', '20% off'],
    ["'", "Joe's"],
    ['\\', 'a\\b'],
  ])('finds "%s" only in the note "%s"', async (word, note) => {
    const notes = await searchNotes([{ note }, { note: 'other' }], {
      words: [word],
    });

    expect(notes).toEqual([note]);
  });

  it('requires every word, in any order', async () => {
    const notes = await searchNotes(
      [{ note: 'Dinner with Sam' }, { note: 'Dinner' }],
      { words: ['sam', 'dinner'] },
    );

    expect(notes).toEqual(['Dinner with Sam']);
  });

  it('returns one page at a time', async () => {
    const database = await createLedger(Array(SEARCH_PAGE_SIZE + 1).fill({}));

    expect(await searchEntries(database, EMPTY_CRITERIA)).toHaveLength(
      SEARCH_PAGE_SIZE,
    );
  });

  it('pages through books and equal timestamps without gaps or repeats', async () => {
    const oldestFirst = Array.from({ length: 170 }, (_, index) => ({
      note: String(index),
      date: index < 80 ? '2026-10-01' : '2026-10-02',
      bookId: index % 3 === 0 ? KRW_BOOK.id : TEST_BOOK.id,
    }));
    const database = await createLedger(oldestFirst);

    const entries = await listAllMatches(database, EMPTY_CRITERIA);

    expect(entries.reverse()).toMatchObject(oldestFirst);
  });
});

describe('getSearchTotals', () => {
  it('covers the matches beyond the first page', async () => {
    const database = await createLedger(Array(120).fill({ amountMinor: 5 }));

    expect(await getSearchTotals(database, EMPTY_CRITERIA)).toMatchObject([
      { entryCount: 120, expenseMinor: 600 },
    ]);
  });

  it('adds up books only when they share a currency', async () => {
    const database = await createLedger([
      { amountMinor: 87000, bookId: KRW_BOOK.id },
      { amountMinor: 300 },
      { amountMinor: 100, type: 'income', bookId: SECOND_USD_BOOK.id },
    ]);

    expect(await getSearchTotals(database, EMPTY_CRITERIA)).toEqual([
      {
        currency: 'USD',
        bookCount: 2,
        entryCount: 2,
        incomeMinor: 100,
        expenseMinor: 300,
        balanceMinor: -200,
      },
      {
        currency: 'KRW',
        bookCount: 1,
        entryCount: 1,
        incomeMinor: 0,
        expenseMinor: 87000,
        balanceMinor: -87000,
      },
    ]);
  });

  it('returns no currency without matches', async () => {
    const database = await createLedger([]);

    expect(await getSearchTotals(database, EMPTY_CRITERIA)).toEqual([]);
  });
});
