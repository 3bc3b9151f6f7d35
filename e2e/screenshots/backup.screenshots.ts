import fs from 'node:fs';
import { BackupPage } from '../pages/BackupPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

const DAY_MS = 86_400_000;

function waitForNoticeToHide(page) {
  return page.getByRole('status').waitFor({ state: 'hidden' });
}

test('backup and restore', async ({ app, page }) => {
  const backupPage = new BackupPage(app);
  await app.open({ dataSet: 'sample', now: '2026-10-20T20:12:00' });
  await app.openSetting('Backup');
  await app.getButton('Connect Dropbox').click();
  const file = await backupPage.shareBackup();
  await backupPage.saveToDropbox();
  await app.getButton(/^Today/).waitFor();
  await app.simulateBackground(2 * DAY_MS);
  await waitForNoticeToHide(page);
  await captureScreen(page, 'backup');

  await backupPage.setOffline(true);
  await app.getButton('Save to Dropbox').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'backup-offline');

  await backupPage.goBack();
  await app.openSetting('Restore');
  await captureScreen(page, 'restore-offline');

  await backupPage.setOffline(false);
  await app.getButton('Try again').click();
  await captureScreen(page, 'restore');

  await backupPage.chooseFile({ name: 'a.json', buffer: Buffer.from('{}') });
  await captureScreen(page, 'restore-error');

  await backupPage.chooseFile(file);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'restore-preview');
});

test('fresh install', async ({ app, page }) => {
  await app.open();
  await app.openSetting('Backup');
  await captureScreen(page, 'backup-empty');

  await new BackupPage(app).goBack();
  await app.openSetting('Restore');
  await app.getButton('Connect Dropbox').click();
  await captureScreen(page, 'restore-empty');
});

test('largest counts', async ({ app, page }) => {
  await app.open({ dataSet: 'large' });
  await app.openSetting('Restore');
  await new BackupPage(app).chooseFile({
    name: `${'Copy of '.repeat(12)}backup.zip`,
    buffer: fs.readFileSync('test/fixtures/backup-format-1.zip'),
  });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'restore-preview-longest');
});
