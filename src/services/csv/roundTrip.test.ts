import fc from 'fast-check';
import { buildBook, buildEntry } from '../../../test/builders';
import {
  createTestContext,
  createTestDatabase,
} from '../../../test/createTestContext';
import { planImport } from '../../../test/csvImport';
import { listBooks } from '../../database/books';
import { listEntries } from '../../database/entries';
import { ALL_TIME, shiftDate } from '../../domain/dates';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { exportCsv } from './exportCsv';
import { importCsv } from './importCsv';

const TAG_NAMES = [
  'food',
  'transfer',
  'total',
  'null',
  '_a__b_',
  '7',
  '식비',
  'खाना',
  'می\u200Cخرم',
];
const NOTE_FRAGMENTS = [
  ...',;"\'=+-@#\t\r\n a1é🍕\uFFFD',
  'Total',
  'Transfer : Cash',
  '2026-10-01',
];

const entryArbitrary = fc.record({
  date: fc
    .integer({ min: -20_000, max: 20_000 })
    .map(dayCount => shiftDate('2026-01-01', dayCount)),
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 99_999 }),
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  ),
  tagNames: fc.shuffledSubarray(TAG_NAMES),
  note: fc.string({ unit: fc.constantFrom(...NOTE_FRAGMENTS), maxLength: 8 }),
});

const bookArbitrary = fc.record({
  name: fc.constantFrom('Home', 'Trip, "2026"', '=1+1', "'Total", '서울'),
  currency: fc.constantFrom('USD', 'KRW', 'BHD'),
  entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 8 }),
});

const ledgerArbitrary = fc.uniqueArray(bookArbitrary, {
  minLength: 1,
  maxLength: 4,
  selector: book => book.currency + book.name,
});

async function exportLedger(books, entries) {
  const context = await createTestContext({ books, entries });
  await exportCsv(context, { bookId: null, range: ALL_TIME }, '/cache/all.csv');
  return context.platform.fileSystem.readBytes('/cache/all.csv');
}

async function importLedger(bytes, books) {
  const database = await createTestDatabase({ books });
  await importCsv(database, await planImport(bytes, { database }));
  return Promise.all(
    (await listBooks(database)).map(async book => ({
      ...book,
      entries: (await listEntries(database, book.id, ALL_TIME)).reverse(),
    })),
  );
}

function sortByDate(entries) {
  return entries.toSorted((first, second) =>
    first.date.localeCompare(second.date),
  );
}

it('imports any exported ledger unchanged', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, async ledger => {
    const books = ledger.map(book => buildBook(book));
    const entries = books.flatMap(book =>
      book.entries.map(entry => buildEntry({ ...entry, bookId: book.id })),
    );

    const importedLedger = await importLedger(
      await exportLedger(books, entries),
      [],
    );

    expect(importedLedger).toMatchObject(
      ledger.map(book => ({ ...book, entries: sortByDate(book.entries) })),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('imports a last entry without text that equals the sum of the others', async () => {
  const book = buildBook();
  const entries = [
    { note: 'Tea', amountMinor: 500 },
    { note: 'Bus', amountMinor: 500 },
    { note: '', amountMinor: 1000 },
  ].map(fields => buildEntry({ ...fields, bookId: book.id }));

  const plan = await planImport(await exportLedger([book], entries));

  expect(plan.amounts).toEqual([-500, -500, -1000]);
});

it('keeps two books with the same name and currency apart', async () => {
  const name = 'A name of thirty characters ..';
  const books = [buildBook({ name }), buildBook({ name })];
  const entries = books.map(book =>
    buildEntry({ bookId: book.id, note: book.id }),
  );

  const importedLedger = await importLedger(
    await exportLedger(books, entries),
    books,
  );

  expect(importedLedger).toMatchObject(
    books.map(({ id }) => ({ id, name, entries: [{ note: id }] })),
  );
});

it('reads an export that a German spreadsheet has saved again', async () => {
  const plan = await planImport([
    'date;book;type;amount;currency;tags;note',
    "03.10.2026;Household;expense;12,5;USD;#food #friends;'=1+1",
    '22.10.2026;Manama;income;1,005;BHD;;',
  ]);

  expect(plan.entries).toMatchObject([
    {
      date: '2026-10-03',
      amountMinor: 1250,
      tagNames: ['food', 'friends'],
      note: '=1+1',
    },
    { date: '2026-10-22', amountMinor: 1005, bookName: 'Manama' },
  ]);
});
