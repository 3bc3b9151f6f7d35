import { buildBook, buildEntry, TEST_BOOK } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { readWidget } from '../../../test/readWidget';
import { deleteBook } from '../../database/books';
import { deleteEntry, saveEntry } from '../../database/entries';
import { reinsertEntry } from '../../database/reinsertEntry';
import { updateSettings } from '../../database/settings';
import { createLocalization } from '../../locales/localization';
import { createBackup } from '../backup/createBackup';
import { readBackup } from '../backup/readBackup';
import { restoreBackup } from '../backup/restoreBackup';
import { yieldToEventLoop } from '../batches';
import { importCsv } from '../csv/importCsv';
import { startWidgetSync } from './widgetSync';

const ENTRY = buildEntry({ amountMinor: 1000 });
const TRIP_BOOK = buildBook();

async function createSyncedContext() {
  const context = await createTestContext({
    books: [TEST_BOOK, TRIP_BOOK],
    entries: [ENTRY],
  });
  const { i18n, formatter } = createLocalization(
    context.platform.device.getLocale(),
  );
  startWidgetSync(context, i18n.t, formatter);
  await yieldToEventLoop();
  return context;
}

async function readRefreshedWidget({ platform }) {
  await yieldToEventLoop();
  return readWidget(platform);
}

async function readBalance(context) {
  return (await readRefreshedWidget(context)).balance;
}

afterEach(() => jest.restoreAllMocks());

it('refreshes at the start', async () => {
  expect(await readBalance(await createSyncedContext())).toBe('−$10.00');
});

it('refreshes after an add', async () => {
  const context = await createSyncedContext();

  await saveEntry(context.database, buildEntry({ amountMinor: 250 }));

  expect(await readBalance(context)).toBe('−$12.50');
});

it('refreshes after an edit', async () => {
  const context = await createSyncedContext();

  await saveEntry(context.database, { ...ENTRY, type: 'income' });

  expect(await readBalance(context)).toBe('+$10.00');
});

it('refreshes after a delete and its undo', async () => {
  const context = await createSyncedContext();

  await deleteEntry(context.database, ENTRY.id);
  expect(await readBalance(context)).toBe('$0.00');

  await reinsertEntry(context.database, ENTRY, 'USD');
  expect(await readBalance(context)).toBe('−$10.00');
});

it('refreshes after an import', async () => {
  const context = await createSyncedContext();
  const entries = [buildEntry({ amountMinor: 500 })];

  await importCsv(context.database, {
    targets: [{ book: TEST_BOOK, isNewBook: false, entries }],
    entryCount: entries.length,
  });

  expect(await readBalance(context)).toBe('−$15.00');
});

it('refreshes after a restore', async () => {
  const context = await createSyncedContext();
  const { path } = await createBackup(context);
  await deleteEntry(context.database, ENTRY.id);
  expect(await readBalance(context)).toBe('$0.00');

  await restoreBackup(context, await readBackup(context, path));

  expect(await readBalance(context)).toBe('−$10.00');
});

it('falls back to the current book after its book is deleted', async () => {
  const context = await createSyncedContext();
  await updateSettings(context.database, { widgetBookId: TRIP_BOOK.id });
  expect((await readRefreshedWidget(context)).bookName).toBe('Trip');

  await deleteBook(context.database, TRIP_BOOK.id);

  expect(await readRefreshedWidget(context)).toMatchObject({
    bookName: 'Household',
    balance: '−$10.00',
  });
});

it('ends on the newest snapshot when an earlier write is slow', async () => {
  const context = await createSyncedContext();
  const { widget } = context.platform;
  const { setSnapshot } = widget;
  jest.spyOn(widget, 'setSnapshot').mockImplementationOnce(async json => {
    await yieldToEventLoop();
    await setSnapshot(json);
  });

  await saveEntry(context.database, buildEntry());
  await updateSettings(context.database, { lockEnabled: true });
  await yieldToEventLoop();

  expect(await readBalance(context)).toBe('••••');
});

it('logs a failed refresh and recovers at the next commit', async () => {
  const context = await createSyncedContext();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(context.platform.widget, 'setSnapshot')
    .mockRejectedValueOnce(new Error('E_WIDGET_SNAPSHOT'));

  await saveEntry(context.database, buildEntry());
  await saveEntry(context.database, buildEntry());

  expect(await readBalance(context)).toBe('−$30.00');
  expect(consoleError).toHaveBeenCalledTimes(1);
});
