import Papa from 'papaparse';
import { CsvPage } from './pages/CsvPage';
import { expect, test } from './support/test';

test('acceptance check 11: an exported note with a comma stays whole', async ({
  app,
}) => {
  const csv = new CsvPage(app);
  await app.open();
  await csv.importFile([
    'Date;Amount;Labels;Note',
    '2026-10-05;-12.50;food, friends;Pizza, wine and dessert',
    '2026-09-30;-8.00;food;Last month',
  ]);

  await app.openSetting('Export CSV');
  const file = await csv.exportFile();

  expect(file.name).toBe('my-book-2026-10.csv');
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const { data } = Papa.parse(file.bytes.toString(), { skipEmptyLines: true });
  expect(data).toEqual([
    ['date', 'book', 'type', 'amount', 'currency', 'tags', 'note'],
    [
      '2026-10-05',
      'My book',
      'expense',
      '12.50',
      'USD',
      '#food #friends',
      'Pizza, wine and dessert',
    ],
  ]);
});

test('imported categories appear as tags in Ranking', async ({ app }) => {
  const csv = new CsvPage(app);
  await app.open();
  await app.openSetting('Import CSV');
  await csv.chooseFile('spending.csv', [
    'Date,Category,Amount,Note',
    '03/09/2026,Food & Drink,12.50,Lunch',
    '04/09/2026,Food & Drink,30.00,Dinner',
    '05/09/2026,Transport,2.75,Bus',
  ]);
  await csv.selectOption('Day first');
  await csv.selectOption('Expense');
  await app.getButton('Import 3 entries').click();
  await app.getButton('Show entries').click();

  await app.openTab('Ranking');

  await expect(app.getButton(/#food_drink.*\$42\.50/)).toBeVisible();
  await expect(app.getButton(/#transport.*\$2\.75/)).toBeVisible();
});

test('an export of all books adds nothing when imported', async ({ app }) => {
  const csv = new CsvPage(app);
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Export CSV');
  await csv.selectOption('All books');
  await csv.selectOption('All time');
  const file = await csv.exportFile();
  await app.getButton('Back').click();

  await app.openSetting('Import CSV');
  await csv.chooseFile(file.name, file.bytes);

  await expect(app.getButton('Nothing to import')).toBeDisabled();
  await expect(
    app.getButton(/skipped Already imported\s\(\d+\)$/),
  ).toBeVisible();
});
