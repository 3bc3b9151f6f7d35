import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import {
  createTestContext,
  createTestDatabase,
} from '../../test/createTestContext';
import { failStatements } from '../../test/failStatements';
import { deleteEntry, listMonthEntries, saveEntry } from './entries';
import { listTags } from './tags';

const listTestEntries = database =>
  listMonthEntries(database, TEST_BOOK.id, TEST_MONTH);

describe('saveEntry', () => {
  it('stores every field', async () => {
    const database = await createTestDatabase();
    const entry = buildEntry({
      note: 'Ramen',
      tagNames: ['food'],
      isRecurring: true,
    });

    await saveEntry(database, entry);

    expect(await listTestEntries(database)).toMatchObject([entry]);
  });

  it('keeps tags in the order in which they were added', async () => {
    const database = await createTestDatabase({
      entries: [buildEntry({ tagNames: ['apple'] })],
    });

    await saveEntry(
      database,
      buildEntry({ tagNames: ['zoo', '2026', 'apple'] }),
    );

    const [entry] = await listTestEntries(database);
    expect(entry.tagNames).toEqual(['zoo', '2026', 'apple']);
  });

  it('merges duplicate tags', async () => {
    const database = await createTestDatabase();

    await saveEntry(database, buildEntry({ tagNames: ['food', 'food'] }));

    expect(await listTags(database)).toMatchObject([
      { name: 'food', usageCount: 1 },
    ]);
  });

  it('stores one entry when called twice with the same id', async () => {
    const database = await createTestDatabase();
    const entry = buildEntry();

    await Promise.all([saveEntry(database, entry), saveEntry(database, entry)]);

    expect(await listTestEntries(database)).toHaveLength(1);
  });

  it('replaces the tags of an edited entry', async () => {
    const entry = buildEntry({ tagNames: ['food', 'work'] });
    const database = await createTestDatabase({ entries: [entry] });

    await saveEntry(database, { ...entry, tagNames: ['travel'] });

    expect(await listTestEntries(database)).toMatchObject([
      { tagNames: ['travel'] },
    ]);
  });

  it.each(["'); DROP TABLE entry; --", '{"a": [1]}', '007', 'a\n"b"\\ 🍜'])(
    'keeps the note %j as text',
    async note => {
      const database = await createTestDatabase();

      await saveEntry(database, buildEntry({ note }));

      expect(await listTestEntries(database)).toMatchObject([{ note }]);
    },
  );

  it('keeps the text after a null character', async () => {
    const database = await createTestDatabase();

    await saveEntry(database, buildEntry({ note: 'before\0after' }));

    expect(await listTestEntries(database)).toMatchObject([
      { note: 'beforeafter' },
    ]);
  });

  it.each([
    { amountMinor: 0 },
    { amountMinor: 1.5 },
    { amountMinor: 1_000_000_000_000 },
    { date: '2026-02-30' },
    { bookId: 'unknown' },
    { note: 'x'.repeat(201) },
    { tagNames: ['Not normalized'] },
    { tagNames: [...'abcdefghijk'] },
  ])('rejects invalid input %#', async overrides => {
    const database = await createTestDatabase();

    await expect(saveEntry(database, buildEntry(overrides))).rejects.toThrow();
  });

  it('stores nothing when the last statement fails', async () => {
    const { database, connection } = await createTestContext();
    failStatements(connection, /INSERT INTO entry_tag/);

    await expect(
      saveEntry(database, buildEntry({ tagNames: ['food'] })),
    ).rejects.toThrow();

    expect(await listTestEntries(database)).toEqual([]);
    expect(await listTags(database)).toEqual([]);
  });
});

describe('listMonthEntries', () => {
  it('lists only the given book and month, newest first', async () => {
    const otherBook = buildBook();
    const dates = ['2026-09-30', '2026-10-01', '2026-10-31', '2026-11-01'];
    const database = await createTestDatabase({
      books: [TEST_BOOK, otherBook],
      entries: [
        ...dates.map(date => buildEntry({ date })),
        buildEntry({ bookId: otherBook.id }),
      ],
    });

    expect(await listTestEntries(database)).toMatchObject([
      { date: '2026-10-31' },
      { date: '2026-10-01' },
    ]);
  });

  it('returns a deleted entry to its index when it is saved again', async () => {
    const { database, platform } = await createTestContext({
      entries: [buildEntry({ note: 'first' })],
    });
    platform.clock.advanceTime(1000);
    await saveEntry(database, buildEntry({ note: 'second' }));
    const [, firstEntry] = await listTestEntries(database);

    await deleteEntry(database, firstEntry.id);
    await saveEntry(database, firstEntry);

    expect(await listTestEntries(database)).toMatchObject([
      { note: 'second' },
      { note: 'first' },
    ]);
  });
});

describe('deleteEntry', () => {
  it('leaves an unused tag listed', async () => {
    const entry = buildEntry({ tagNames: ['food'] });
    const database = await createTestDatabase({ entries: [entry] });

    await deleteEntry(database, entry.id);

    expect(await listTags(database)).toMatchObject([
      { name: 'food', usageCount: 0 },
    ]);
  });
});
