import { de } from '../../src/locales/de';
import { ko } from '../../src/locales/ko';
import { CsvPage } from '../pages/CsvPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

const LANGUAGES = [
  { code: 'de', locale: 'de-DE', texts: de },
  { code: 'ko', locale: 'ko-KR', texts: ko },
];

const CSV_LINES = [
  'Date,Amount,Note,Category',
  '2026-09-28,-64.18,Corner market,Groceries',
  '2026-09-14,-500.00,To savings,Transfer',
];

for (const { code, locale, texts } of LANGUAGES) {
  const { backup, budgets, common, csvImport, settings } = texts;

  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ app }) => app.open({ dataSet: 'sample' }));

    test('Settings and its screens', async ({ app, page }) => {
      await app.openTab('Settings');
      await captureScreen(page, `settings-${code}`);

      for (const [name, title] of [
        ['tag-manager', settings.tagManager],
        ['budgets', settings.budgets],
        ['recurring', settings.recurring],
        ['restore', settings.restore],
        ['export-csv', settings.exportCsv],
        ['widgets', settings.widgetBook],
        ['about', settings.about.title],
      ]) {
        await app.openSetting(title);
        await captureScreen(page, `${name}-${code}`);
        await app.getButton(common.back).click();
      }

      await app.openSetting(settings.setPasscode);
      await captureScreen(page, `passcode-setup-${code}`);
    });

    test('budget editor', async ({ app, page }) => {
      await app.openSetting(settings.budgets);
      await app.getButton(budgets.newBudget).click();
      await captureScreen(page, `budget-editor-${code}`);
    });

    test('backup and preview', async ({ app, page }) => {
      await app.openSetting(settings.backup);
      await app.getButton(backup.dropbox.connect).click();
      await captureScreen(page, `backup-${code}`);

      await app.getButton(new RegExp(`^${texts.calendar.today}`)).click();
      await page.getByRole('dialog').waitFor();
      await captureScreen(page, `restore-preview-${code}`);
    });

    test('import', async ({ app, page }) => {
      await app.openSetting(settings.importCsv);
      await new CsvPage(app).chooseFile(
        'bank.csv',
        CSV_LINES,
        csvImport.chooseFile,
      );
      await app.getText(csvImport.preview).waitFor();
      await captureScreen(page, `import-csv-${code}`);
    });
  });
}
