import fc from 'fast-check';
import { buildBook, buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import * as model from '../../test/ledgerModel';
import { listAllMatches } from '../../test/listAllMatches';
import { ALL_TIME, getMonthRange } from '../domain/dates';
import { MAX_AMOUNT_MINOR } from '../domain/money';
import { EMPTY_CRITERIA } from '../domain/search';
import { deleteEntry, listMonthEntries, saveEntry } from './entries';
import { getTagRanking } from './ranking';
import { getSearchTotals } from './search';
import { deleteTag, listTags, mergeTags, renameTag } from './tags';
import { getDayTotals, getMonthTotals } from './totals';

const BOOKS = [TEST_BOOK, buildBook({ currency: 'KRW' }), buildBook()];
const BOOK_IDS = BOOKS.map(book => book.id);
const MONTHS = ['2027-12', '2028-01', '2028-02'];
const DATES = ['2027-12-01', '2027-12-31', '2028-01-01', '2028-02-29'];
const TYPES = ['expense', 'income'];
const TAG_NAMES = ['food', 'seafood', 'work', 'cafe', 'еда', '식비'];

const entryArbitrary = fc.record({
  bookId: fc.constantFrom(...BOOK_IDS),
  type: fc.constantFrom(...TYPES),
  // Small amounts produce ties in the ranking.
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 3 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  ),
  date: fc.constantFrom(...DATES),
  note: fc.constantFrom('', 'Café', 'ЕДА 20%', 'dog_food', 'Café at work'),
  tagNames: fc.shuffledSubarray(TAG_NAMES, { maxLength: 3 }),
});

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'add',
    'edit',
    'edit',
    'delete',
    'renameOrMerge',
    'deleteTag',
  ),
  targetIndex: fc.nat(),
  fields: entryArbitrary,
  newName: fc.constantFrom(...TAG_NAMES, 'coffee', 'trip'),
});

const criteriaArbitrary = fc.record(
  {
    bookId: fc.constantFrom(...BOOK_IDS),
    tagNames: fc.subarray(TAG_NAMES, { maxLength: 2 }),
    excludedTagNames: fc.subarray(TAG_NAMES, { maxLength: 1 }),
    isUntagged: fc.constantFrom(false, false, false, true),
    words: fc.subarray(['CAFÉ', 'еда', '%', '_', 'food'], { maxLength: 1 }),
    range: fc.constantFrom(ALL_TIME, {
      startDate: '2027-12-31',
      endDate: '2028-01-01',
    }),
    type: fc.constantFrom(null, ...TYPES),
  },
  { requiredKeys: [] },
);

/** Applies `operation` to `database` and returns the expected entries. */
async function applyOperation(database, entries, operation) {
  const { kind, targetIndex, fields } = operation;
  const target = entries[targetIndex % entries.length];
  if (kind === 'add' || !target) {
    const newEntry = buildEntry(fields);
    await saveEntry(database, newEntry);
    return [...entries, newEntry];
  }
  if (kind === 'edit') {
    const editedEntry = { ...target, ...fields };
    await saveEntry(database, editedEntry);
    return entries.map(entry => (entry === target ? editedEntry : entry));
  }
  if (kind === 'delete') {
    await deleteEntry(database, target.id);
    return entries.filter(entry => entry !== target);
  }
  return applyTagOperation(database, entries, operation);
}

async function applyTagOperation(database, entries, operation) {
  const { kind, targetIndex, newName } = operation;
  const tags = await listTags(database);
  const tag = tags[targetIndex % tags.length];
  const existingTag = tags.find(({ name }) => name === newName);
  if (!tag || tag === existingTag) {
    return entries;
  }
  if (kind === 'deleteTag') {
    await deleteTag(database, tag.id);
    return model.replaceTag(entries, tag.name, []);
  }
  await (existingTag
    ? mergeTags(database, tag.id, existingTag.id)
    : renameTag(database, tag.id, newName));
  return model.replaceTag(entries, tag.name, [newName]);
}

function sortTagNames(entry) {
  return { ...entry, tagNames: [...entry.tagNames].sort() };
}

function expectEntries(actualEntries, expectedEntries) {
  expect(actualEntries.map(sortTagNames)).toMatchObject(
    model.sortNewestFirst(expectedEntries).map(sortTagNames),
  );
}

async function expectMonthReports(database, allEntries, bookId, month) {
  const entries = allEntries.filter(
    entry => entry.bookId === bookId && entry.date.startsWith(month),
  );
  expectEntries(await listMonthEntries(database, bookId, month), entries);
  expect(await getMonthTotals(database, bookId, month)).toEqual(
    model.calculateTotals(entries),
  );
  expect(await getDayTotals(database, bookId, month)).toEqual(
    model.calculateDayTotals(entries),
  );
  for (const type of TYPES) {
    expect(
      await getTagRanking(database, bookId, getMonthRange(month), type),
    ).toEqual(
      model.calculateRanking(entries.filter(entry => entry.type === type)),
    );
  }
}

async function expectSearchResults(database, entries, criteria) {
  const matches = entries.filter(entry =>
    model.matchesCriteria(entry, criteria),
  );
  expectEntries(await listAllMatches(database, criteria), matches);
  expect(await getSearchTotals(database, criteria)).toEqual(
    model.calculateCurrencyTotals(matches, BOOKS),
  );
}

it('keeps Home, Calendar, Ranking and Search equal to an in-memory calculation', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { maxLength: 150, size: 'max' }),
    fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(criteriaArbitrary, { minLength: 20 }),
    async (initialFields, operations, searches) => {
      let entries = initialFields.map(fields => buildEntry(fields));
      const { database, connection } = await createTestContext({
        books: BOOKS,
        entries,
      });

      for (const operation of operations) {
        entries = await applyOperation(database, entries, operation);
      }

      for (const bookId of BOOK_IDS) {
        for (const month of MONTHS) {
          await expectMonthReports(database, entries, bookId, month);
        }
      }
      for (const criteria of [{}, ...searches]) {
        await expectSearchResults(database, entries, {
          ...EMPTY_CRITERIA,
          ...criteria,
        });
      }
      connection.close();
    },
  );

  await fc.assert(property, { seed: 20261022, numRuns: 40 });
});
