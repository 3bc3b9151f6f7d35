import { strFromU8, unzipSync } from 'fflate';
import { BackupPage } from './pages/BackupPage';
import { BooksPage } from './pages/BooksPage';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

const BOOK_NAMES = ['Household', 'Lisbon trip', 'Seoul'];

async function createBackupFile(app) {
  const backupPage = new BackupPage(app);
  await app.openSetting('Backup');
  const file = await backupPage.shareBackup();
  await backupPage.goBack();
  return file;
}

/** Returns the content of a backup file, without the time of the backup. */
function readLedger({ buffer }) {
  const json = JSON.parse(strFromU8(unzipSync(buffer)['backup.json']));
  return { ...json, createdAt: undefined };
}

/** Returns the text of each book's card, which includes its balance. */
async function readBookCards(app) {
  const booksPage = new BooksPage(app.page);
  await booksPage.openSwitcher();
  const cardTexts = [];
  for (const name of BOOK_NAMES) {
    await expect(booksPage.getCard(name)).toContainText(/[$€₩]\d/);
    cardTexts.push(await booksPage.getCard(name).textContent());
  }
  await app.getButton('Close').click();
  return cardTexts;
}

test.beforeEach(({ app }) => app.open({ dataSet: 'sample' }));

test('a backup brings back deleted books with their counts and totals', async ({
  app,
  page,
}) => {
  const backupPage = new BackupPage(app);
  const booksPage = new BooksPage(page);
  const expectedCards = await readBookCards(app);
  const file = await createBackupFile(app);
  await booksPage.deleteBook('Lisbon trip');
  await booksPage.deleteBook('Seoul');

  await app.openSetting('Restore');
  await backupPage.chooseFile(file);
  await expect(backupPage.getCountRow('Books')).toHaveAccessibleName(
    'Books: 1 on this phone, 3 in backup',
  );
  await backupPage.confirmRestore();

  expect(await readBookCards(app)).toEqual(expectedCards);
  expect(readLedger(await createBackupFile(app))).toEqual(readLedger(file));
});

test('a random JSON file shows an error and changes nothing', async ({
  app,
}) => {
  const backupPage = new BackupPage(app);
  const expectedLedger = readLedger(await createBackupFile(app));

  await app.openSetting('Restore');
  await backupPage.chooseFile({
    name: 'backup.json',
    buffer: Buffer.from('{"books": ["Dune"], "entries": 3}'),
  });

  await expect(app.getText('This file is not a valid backup')).toBeVisible();
  await backupPage.goBack();
  expect(readLedger(await createBackupFile(app))).toEqual(expectedLedger);
});

test('the snapshot before a book delete survives a restart and undoes it', async ({
  app,
  page,
}) => {
  const expectedCards = await readBookCards(app);
  await new BooksPage(page).deleteBook('Seoul');
  await app.open({ dataSet: 'sample' });

  await app.openSetting('Restore');
  await app.getButton(/Before deleting a book/).click();
  await new BackupPage(app).confirmRestore();

  expect(await readBookCards(app)).toEqual(expectedCards);
});

test('a Dropbox backup brings back a deleted entry', async ({ app, page }) => {
  const backupPage = new BackupPage(app);
  const homePage = new HomePage(page);
  const expectedBalance = await homePage.getBalance().textContent();
  await app.openSetting('Backup');
  await app.getButton('Connect Dropbox').click();
  await backupPage.saveToDropbox();
  await backupPage.goBack();
  await app.openTab('Home');
  await homePage.deleteRow('Flat white');
  await expect(homePage.getBalance()).not.toHaveText(expectedBalance);

  await app.openSetting('Restore');
  await app.getButton(/^Oct 22, 2026/).click();
  await backupPage.confirmRestore();

  await expect(homePage.getBalance()).toHaveText(expectedBalance);
});
