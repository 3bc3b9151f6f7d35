import { BackupPage } from './pages/BackupPage';
import { BooksPage } from './pages/BooksPage';
import { CsvPage } from './pages/CsvPage';
import { EntryEditorPage } from './pages/EntryEditorPage';
import { HomePage } from './pages/HomePage';
import { LockPage } from './pages/LockPage';
import { SearchPage } from './pages/SearchPage';
import { checkControls } from './support/checkControls';
import { test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

/** Opens a screen or sheet, checks it, runs `checkChildren`, and closes it. */
async function checkScreen(app, buttonName, checkChildren = async () => {}) {
  await app.getButton(buttonName).last().click();
  await checkControls(app.page, String(buttonName));
  await checkChildren();
  await app
    .getButton(/^(Back|Close|Cancel)$/)
    .first()
    .click();
}

async function checkHome(app) {
  await new HomePage(app.page).swipeRow('Ramen night');
  await checkControls(app.page, 'Home');
  await app.getButton('Delete').click();
  await app.getButton('Undo').waitFor();
  await checkControls(app.page, 'Undo notice');
  await checkScreen(app, 'Household', async () => {
    await new BooksPage(app.page).openMenu('Lisbon trip');
    await checkControls(app.page, 'book menu');
    await checkScreen(app, 'Edit', () => checkScreen(app, 'Delete'));
    await checkScreen(app, 'New book', () => checkScreen(app, /^Currency, /));
  });
}

function checkEntryEditor(app) {
  return checkScreen(app, 'Add entry', async () => {
    await checkScreen(app, /^Date, /);
    await checkScreen(app, /^Repeat, /);
    await app.getButton('Add #dining').click();
    await new EntryEditorPage(app.page).getField('Add tag').fill('c');
    await checkControls(app.page, 'tag suggestions');
  });
}

async function checkReports(app) {
  await app.openTab('Calendar');
  await checkControls(app.page, 'Calendar');
  await app.openTab('Ranking');
  await checkControls(app.page, 'Ranking');
  await checkScreen(app, 'October 2026');
  await app.openTab('Search');
  await checkControls(app.page, 'Search');
  await new SearchPage(app).search('#coffee ');
  await checkControls(app.page, 'search results');
  for (const buttonName of ['#coffee', 'Any date', 'Any type']) {
    await checkScreen(app, buttonName);
  }
}

async function checkSettings(app) {
  await app.openTab('Settings');
  await checkControls(app.page, 'Settings');
  await checkScreen(app, /^Tag Manager/, async () => {
    await app.getButton('Rename #coffee').click();
    await checkControls(app.page, 'tag rename');
  });
  await checkScreen(app, /^Budgets/, () =>
    checkScreen(app, 'New budget', () => checkScreen(app, 'Choose a tag')),
  );
  await checkScreen(app, /^Recurring/, () => checkScreen(app, /^Internet/));
  await checkScreen(app, /^Appearance/);
  await checkScreen(app, /^Widget book/);
  await checkScreen(app, /^About/, () =>
    checkScreen(app, 'Open-source licences'),
  );
}

async function checkFileScreens(app) {
  let backupFile;
  await checkScreen(app, /^Backup/, async () => {
    backupFile = await new BackupPage(app).shareBackup();
  });
  await checkScreen(app, /^Restore/, async () => {
    await new BackupPage(app).chooseFile(backupFile);
    await app.getButton('Replace all data').waitFor();
    await checkControls(app.page, 'restore preview');
    await app.getButton('Close').click();
  });
  await checkScreen(app, /^Export CSV/);
  await checkScreen(app, /^Import CSV/, async () => {
    await new CsvPage(app).chooseFile('bank.csv', [
      'Date,Amount,Note',
      '2026-10-13,-4.80,Bagel',
    ]);
    await app.getButton('Import 1 entry').waitFor();
    await checkControls(app.page, 'import review');
  });
}

async function checkLock(app) {
  const lock = new LockPage(app);
  await checkScreen(app, /^Set passcode/);
  await lock.setPasscode('1234');
  await app.getButton('Done').waitFor();
  await checkControls(app.page, 'lock options');
  await app.simulateBackground(61_000);
  await app.getButton('Done').waitFor({ state: 'hidden' });
  await app.getButton('1').waitFor();
  await checkControls(app.page, 'Lock');
}

test('every control has a role, a name and a 44 pt target', async ({ app }) => {
  test.slow();
  await app.open({ dataSet: 'sample' });

  await checkHome(app);
  await checkEntryEditor(app);
  await checkReports(app);
  await checkSettings(app);
  await checkFileScreens(app);
  await checkLock(app);
});
