import {
  buildBook,
  buildEntry,
  TEST_BOOK,
  TEST_MONTH,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { deleteBook, saveBook } from './books';
import { deleteEntry, listMonthEntries } from './entries';
import { BookChangedError, reinsertEntry } from './reinsertEntry';

it('returns an entry to its position, with its tags', async () => {
  const entries = [
    buildEntry({ createdAt: '2026-10-21T09:00:00.000Z' }),
    buildEntry({
      createdAt: '2026-10-21T08:00:00.000Z',
      tagNames: ['work', 'coffee'],
      isRecurring: true,
    }),
  ];
  const database = await createTestDatabase({ entries });
  await deleteEntry(database, entries[1].id);

  await reinsertEntry(database, entries[1], 'USD');

  expect(
    await listMonthEntries(database, TEST_BOOK.id, TEST_MONTH),
  ).toMatchObject(entries);
});

it("refuses after the book's currency changed", async () => {
  const database = await createTestDatabase();
  await saveBook(database, { ...TEST_BOOK, currency: 'JPY' });

  await expect(reinsertEntry(database, buildEntry(), 'USD')).rejects.toThrow(
    BookChangedError,
  );
});

it('refuses after the book was deleted', async () => {
  const database = await createTestDatabase({
    books: [TEST_BOOK, buildBook()],
  });
  await deleteBook(database, TEST_BOOK.id);

  await expect(reinsertEntry(database, buildEntry(), 'USD')).rejects.toThrow(
    BookChangedError,
  );
});
