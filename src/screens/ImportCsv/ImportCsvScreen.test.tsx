import { screen } from '@testing-library/react-native';
import { buildBook, TEST_BOOK } from '../../../test/builders';
import { toCsvBytes } from '../../../test/csvImport';
import { failStatements } from '../../../test/failStatements';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { listEntries } from '../../database/entries';
import { ALL_TIME } from '../../domain/dates';
import { listAutomaticBackups } from '../../services/backup/automaticBackupFiles';

const LINES = [
  'Date,Amount,Note,Category',
  '2026-09-28,-64.18,Corner market,Groceries',
  '2026-09-26,-27.50,City transit,Transport',
  '2026-09-14,-500,To savings,Transfer',
];

async function renderWithFile(content, appOptions = {}) {
  const context = await renderApp(appOptions);
  context.platform.fileDialogs.onPick = async () => ({
    name: 'bank.csv',
    bytes: toCsvBytes(content),
  });
  await navigateTo('ImportCsv');
  await pressControl('Choose file');
  return context;
}

async function pressImport(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

async function completeImport(name) {
  await pressImport(name);
  await screen.findByRole('button', { name: 'Show entries' });
}

it('previews the totals without writing', async () => {
  const { database } = await renderWithFile(LINES);

  expect(await screen.findByText('−$91.68')).toBeOnTheScreen();
  expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toEqual([]);
});

it('saves a snapshot before it imports', async () => {
  const { database, platform } = await renderWithFile(LINES);

  await completeImport('Import 2 entries');

  expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toHaveLength(2);
  expect(await listAutomaticBackups(platform.fileSystem)).toContainEqual(
    expect.objectContaining({ reason: 'csvImport', entryCount: 0 }),
  );
});

it.each([
  ['the default size', {}],
  ['large text on a small phone', { width: 320, height: 568, fontScale: 2 }],
])('lists each skipped row with %s', async (_description, appOptions) => {
  await renderWithFile(LINES, appOptions);

  await pressControl(/1 row will be skipped/);

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(
    screen.getByText('2026-09-14 · -500 · To savings · Transfer'),
  ).toBeOnTheScreen();
});

it('includes transfers when their switch is turned off', async () => {
  await renderWithFile(LINES);

  await pressControl('Skip transfers', 'switch');

  expect(await screen.findByText('Import 3 entries')).toBeOnTheScreen();
});

it('asks each open question before it allows the import', async () => {
  const { database } = await renderWithFile(['03/09/2026;Train;48,00;2650,33']);
  await screen.findByText('Which column holds the amount?');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressControl('Column 3, import as Not used');
  await pressControl('Amount', 'radio');
  await pressControl('Day first', 'radio');
  await pressControl('Expense', 'radio');
  await completeImport('Import 1 entry');

  expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toMatchObject([
    { date: '2026-09-03', type: 'expense', amountMinor: 4800, note: 'Train' },
  ]);
});

it('reads amounts in the currency of the selected book', async () => {
  const seoul = buildBook({ name: 'Seoul', currency: 'KRW' });
  const { database } = await renderWithFile(
    ['Date,Amount', '2026-09-28,-4500'],
    { books: [TEST_BOOK, seoul] },
  );

  await pressControl('Import into Household');
  await pressControl(/Seoul/, 'radio');
  await completeImport('Import 1 entry');

  expect(await listEntries(database, seoul.id, ALL_TIME)).toMatchObject([
    { amountMinor: 4500 },
  ]);
});

it('offers the encodings when the text does not decode', async () => {
  await renderWithFile(
    Buffer.from('Date,Amount,Note\n2026-09-28,-4,Café', 'latin1'),
  );
  await screen.findByText('The text of this file is not UTF-8');

  await pressControl(/Windows-1252/, 'radio');

  expect(await screen.findByLabelText(/^Café, −\$4\.00/)).toBeOnTheScreen();
});

it('explains that a spreadsheet file is not CSV', async () => {
  await renderWithFile('PK\x03\x04');

  expect(
    await screen.findByText('This is a spreadsheet, zip or PDF file, not CSV'),
  ).toBeOnTheScreen();
});

it('reports a failure of the file picker', async () => {
  const { platform } = await renderApp();
  platform.fileDialogs.onPick = () => Promise.reject(new Error('EIO'));
  await navigateTo('ImportCsv');

  await pressControl('Choose file');

  expect(await screen.findByText('Could not read the file')).toBeOnTheScreen();
});

it('imports nothing when the snapshot cannot be written', async () => {
  const { database, platform } = await renderWithFile(LINES);
  platform.archiver.zipFile = () => Promise.reject(new Error('ENOSPC'));

  await pressImport('Import 2 entries');

  expect(
    await screen.findByText('Could not save a snapshot first'),
  ).toBeOnTheScreen();
  expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toEqual([]);
});

it('keeps the preview for another try after a failed write', async () => {
  const { database, connection } = await renderWithFile(LINES);
  const removeFailure = failStatements(connection, /INSERT INTO entry_tag/);
  await pressImport('Import 2 entries');
  await screen.findByText('Could not save the change');
  removeFailure();

  await completeImport('Import 2 entries');

  expect(await listEntries(database, TEST_BOOK.id, ALL_TIME)).toHaveLength(2);
});
