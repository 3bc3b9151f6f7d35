import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import {
  createTestContext,
  createTestDatabase,
} from '../../../test/createTestContext';
import { planImport } from '../../../test/csvImport';
import { failStatements } from '../../../test/failStatements';
import { listBooks } from '../../database/books';
import { listEntries } from '../../database/entries';
import { getLedgerCounts } from '../../database/ledgerCounts';
import { ALL_TIME } from '../../domain/dates';
import { getBookKey } from './csvFormat';
import { importCsv } from './importCsv';

const HEADER = 'Date,Amount,Currency,Category';
const COFFEE = '2026-10-22,-10,USD,Coffee';
const HOTEL = '2026-10-22,-80,EUR,Hotel';

async function importLines(database, lines, options = {}) {
  await importCsv(database, await planImport(lines, { database, ...options }));
}

describe('books', () => {
  it('sends each currency to an existing or a new book', async () => {
    const database = await createTestDatabase();

    await importLines(database, [HEADER, COFFEE, HOTEL]);

    const [, newBook] = await listBooks(database);
    expect(newBook).toMatchObject({ name: 'Import EUR', currency: 'EUR' });
    expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toMatchObject([
      { tagNames: ['coffee'] },
    ]);
    expect(await listEntries(database, newBook.id, ALL_TIME)).toMatchObject([
      { tagNames: ['hotel'] },
    ]);
  });

  it('uses the selected book', async () => {
    const trip = buildBook();
    const database = await createTestDatabase({ books: [TEST_BOOK, trip] });

    await importLines(database, [HEADER, COFFEE], {
      targetBookIds: { [getBookKey('USD', '')]: trip.id },
    });

    expect(await listEntries(database, trip.id, ALL_TIME)).toHaveLength(1);
  });

  it('adds no book, entry or tag when a statement fails', async () => {
    const { database, connection } = await createTestContext();
    failStatements(connection, /INSERT INTO book/);

    await expect(
      importLines(database, [HEADER, COFFEE, HOTEL]),
    ).rejects.toThrow('injected failure');

    expect(await getLedgerCounts(database)).toMatchObject({
      bookCount: 1,
      entryCount: 0,
      tagCount: 0,
    });
  });
});

describe('duplicates', () => {
  it('keeps two identical rows of one file', async () => {
    const database = await createTestDatabase();

    await importLines(database, [HEADER, COFFEE, COFFEE]);

    expect((await getLedgerCounts(database)).entryCount).toBe(2);
  });

  it('adds nothing when the same file is imported again', async () => {
    const database = await createTestDatabase();
    await importLines(database, [HEADER, COFFEE, COFFEE, HOTEL]);

    await importLines(database, [HEADER, COFFEE, COFFEE, HOTEL]);

    expect(await getLedgerCounts(database)).toMatchObject({
      bookCount: 2,
      entryCount: 3,
    });
  });

  it('skips one row for each stored entry, even after a tag rename', async () => {
    const database = await createTestDatabase({
      entries: [buildEntry({ tagNames: ['cafe'] })],
    });

    const plan = await planImport([HEADER, COFFEE, COFFEE], { database });

    expect(plan.entryCount).toBe(1);
    expect(plan.skippedRows).toMatchObject([{ line: 2, reason: 'duplicate' }]);
  });

  it('skips the row with the same tags when several rows match', async () => {
    const database = await createTestDatabase({
      entries: [buildEntry({ tagNames: ['coffee'] })],
    });

    const plan = await planImport([HEADER, '2026-10-22,-10,USD,Bus', COFFEE], {
      database,
    });

    expect(plan.entries).toMatchObject([{ tagNames: ['bus'] }]);
  });

  it('imports them when skipping is disabled', async () => {
    const database = await createTestDatabase({ entries: [buildEntry()] });

    await importLines(database, [HEADER, COFFEE], {
      disabledSkipReasons: ['duplicate'],
    });

    expect((await getLedgerCounts(database)).entryCount).toBe(2);
  });
});
