import { buildBook, buildEntry, TEST_BOOK } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestContext';
import { buildBudget, buildRule, createPlanContext } from '../../test/plans';
import {
  createBook,
  CurrencyLockedError,
  deleteBook,
  LastBookError,
  listBooks,
  saveBook,
} from './books';
import { getLedgerCounts } from './ledgerCounts';
import { getSettings, updateSettings } from './settings';

const tripBook = buildBook();
const books = [TEST_BOOK, tripBook];

describe('createBook', () => {
  it('appends one book, however often it is called', async () => {
    const database = await createTestDatabase();

    await createBook(database, tripBook);
    await createBook(database, tripBook);

    expect(await listBooks(database)).toMatchObject(books);
  });

  it('makes the new book the current one', async () => {
    const database = await createTestDatabase();

    await createBook(database, tripBook);

    expect((await getSettings(database)).currentBookId).toBe(tripBook.id);
  });
});

describe('saveBook', () => {
  it('changes the currency of an empty book', async () => {
    const database = await createTestDatabase({
      books,
      entries: [buildEntry()],
    });

    await saveBook(database, { ...tripBook, currency: 'JPY' });

    expect(await listBooks(database)).toMatchObject([
      { currency: 'USD' },
      { currency: 'JPY' },
    ]);
  });

  it.each([
    ['entries', { entries: [buildEntry()] }],
    ['budgets', { budgets: [buildBudget()] }],
    ['recurringRules', { rules: [buildRule()] }],
  ])('refuses a currency change for a book with %s', async (reason, rows) => {
    const { database } = await createPlanContext(rows);

    await expect(
      saveBook(database, { ...TEST_BOOK, currency: 'JPY' }),
    ).rejects.toThrow(new CurrencyLockedError(reason));

    expect(await listBooks(database)).toMatchObject([TEST_BOOK]);
  });

  it('renames and recolours a book with entries', async () => {
    const database = await createTestDatabase({ entries: [buildEntry()] });
    const changedBook = { ...TEST_BOOK, name: 'Home', color: '#F2609A' };

    await saveBook(database, changedBook);

    expect(await listBooks(database)).toMatchObject([changedBook]);
  });
});

describe('deleteBook', () => {
  it("deletes only that book's entries, budgets and rules", async () => {
    const { database } = await createPlanContext({
      books,
      entries: books.map(book => buildEntry({ bookId: book.id })),
      budgets: books.map(book => buildBudget({ bookId: book.id })),
      rules: books.map(book => buildRule({ bookId: book.id })),
    });

    await deleteBook(database, tripBook.id);

    expect(await getLedgerCounts(database)).toEqual({
      bookCount: 1,
      entryCount: 1,
      tagCount: 1,
      budgetCount: 1,
      recurringRuleCount: 1,
    });
  });

  it('keeps the last book when two deletes run at once', async () => {
    const database = await createTestDatabase({ books });

    const deletes = books.map(book => deleteBook(database, book.id));

    await expect(Promise.all(deletes)).rejects.toThrow(LastBookError);
    expect(await listBooks(database)).toMatchObject([tripBook]);
  });

  it('repairs the settings that named the book', async () => {
    const database = await createTestDatabase({ books });
    await updateSettings(database, {
      currentBookId: tripBook.id,
      widgetBookId: tripBook.id,
    });

    await deleteBook(database, tripBook.id);

    expect(await getSettings(database)).toMatchObject({
      currentBookId: TEST_BOOK.id,
      widgetBookId: null,
    });
  });

  it('keeps the settings that name another book', async () => {
    const thirdBook = buildBook();
    const database = await createTestDatabase({ books: [...books, thirdBook] });
    const settings = {
      currentBookId: thirdBook.id,
      widgetBookId: thirdBook.id,
    };
    await updateSettings(database, settings);

    await deleteBook(database, tripBook.id);

    expect(await getSettings(database)).toMatchObject(settings);
  });
});
