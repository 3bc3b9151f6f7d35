import { CsvPage } from '../pages/CsvPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

const BANK_LINES = [
  'Posted,Value,Details,Category',
  '09/28/2025,-64.18,Corner market,Groceries',
  '09/26/2025,-27.50,City transit,Transport',
  '09/15/2025,"1,780.00",Payroll,Salary',
  '09/14/2025,-500.00,To savings,Transfer',
  'Pending,-4.80,Flat white,Coffee',
];

test('export', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Export CSV');
  await app.getButton(/^Export \d+/).waitFor();
  await captureScreen(page, 'export-csv');
});

test('import', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Import CSV');
  await captureScreen(page, 'import-csv-start');
  await new CsvPage(app).chooseFile('bank-2025.csv', BANK_LINES);
  await app.getButton('Import 3 entries').waitFor();
  await captureScreen(page, 'import-csv');
  await app.getText('Skip transfers').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-csv-options');
  await app.getButton(/rows will be skipped/).click();
  await captureScreen(page, 'import-csv-skipped');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.getButton('Import 3 entries').click();
  await app.getButton('Show entries').waitFor();
  await captureScreen(page, 'import-csv-result');
});

test('import questions', async ({ app, page }) => {
  const csv = new CsvPage(app);
  const text = 'Date;Note;Amount\n03/09/2026;Café;-4,80';
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Import CSV');
  await csv.chooseFile('spending.csv', Buffer.from(text, 'latin1'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-csv-encoding');
  await csv.selectOption('Windows-1252');
  await app.getText('Day first').waitFor();
  await captureScreen(page, 'import-csv-question');
});

test('longest content', async ({ app, page }) => {
  await app.open({ dataSet: 'longest' });
  await app.openSetting('Export CSV');
  await captureScreen(page, 'export-csv-longest');
  await app.getButton('Back').click();
  await app.openSetting('Import CSV');
  await new CsvPage(app).chooseFile('TransactionHistory_20261022094100.csv', [
    'Date,Amount,Transaction description,Category,Additional information of the bank',
    `2026-10-01,-9999999999,${'A long note '.repeat(20)},Dividend earned on shares,`,
    '2026-10-02,-1,Savings,Transfer,',
  ]);
  await app.getButton('Import 1 entry').waitFor();
  await captureScreen(page, 'import-csv-longest');
  await app.getText('Income').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-csv-totals-longest');
});
