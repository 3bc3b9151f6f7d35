import { EntryEditorPage } from '../pages/EntryEditorPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('new entry', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  await app.open({ dataSet: 'sample' });
  await editor.open();
  await editor.getButton('Save').click();
  await captureScreen(page, 'entry-editor-error');

  await editor.typeAmount('37/2+6');
  await editor.getButton('Add #dining').click();
  await captureScreen(page, 'entry-editor');

  await editor.getButton('Close').click();
  await editor.sheet.waitFor({ state: 'detached' });
  await editor.open();
  await captureScreen(page, 'entry-editor-draft');

  await editor.getButton('Repeat, No repeat').click();
  await captureScreen(page, 'repeat-picker');
  await page.getByRole('radio', { name: 'No repeat' }).click();

  await editor.getField('Note').fill('Flat white');
  await editor.getField('Add tag').fill('#c');
  await captureScreen(page, 'entry-editor-tag-input');

  await editor.getField('Add tag').fill('#7-eleven ');
  await captureScreen(page, 'entry-editor-tag-error');
});

test('stored entry', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  await app.open({ dataSet: 'sample' });
  await app.getButton(/^Ramen night/).click();
  await editor.getButton('Date, Today').click();
  await captureScreen(page, 'date-picker');

  await app.getButton(/October 16/).click();
  await captureScreen(page, 'entry-editor-edit');

  await editor.getButton('Delete').click();
  await captureScreen(page, 'entry-delete-dialog');
});

test('recurring rule', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Recurring');
  await app.getButton(/Gym membership/).click();
  await app.getButton(/^Edit/).click();
  await captureScreen(page, 'entry-editor-rule');
});

test('longest content', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  await app.open({ dataSet: 'longest' });
  await app
    .getButton(/^Deposit/)
    .first()
    .click();
  await captureScreen(page, 'entry-editor-longest');

  await editor.getField('Note').click();
  await captureScreen(page, 'entry-editor-longest-note');
});

test.describe('German', () => {
  test.use({ locale: 'de-DE' });

  test('first entry', async ({ app, page }) => {
    await app.open();
    await app.getButton('Eintrag hinzufügen').last().click();
    await page.getByRole('textbox', { name: 'Betrag' }).fill('1234,5');
    await captureScreen(page, 'entry-editor-de');
  });
});
