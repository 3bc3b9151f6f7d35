import { BooksPage } from './pages/BooksPage';
import { EntryEditorPage } from './pages/EntryEditorPage';
import { WidgetPage } from './pages/WidgetPage';
import { expect, test } from './support/test';

const MONTH = '2026-10';

test('acceptance check 12: an income of 100 raises the widget balance by 100', async ({
  app,
  page,
}) => {
  const editor = new EntryEditorPage(page);
  const widget = new WidgetPage(page);
  await app.open();
  await editor.addEntry({ amount: '12.50' });
  await app.openSetting('Widget book');
  await widget.selectBook('My book');
  await app.getButton('Back').click();
  await expect.poll(() => widget.getBalance(MONTH)).toBe('−$12.50');

  await editor.addEntry({ type: 'income', amount: '100' });

  await expect.poll(() => widget.getBalance(MONTH)).toBe('+$87.50');
});

test('the add button of the widget saves to the widget book', async ({
  app,
  page,
}) => {
  const editor = new EntryEditorPage(page);
  const widget = new WidgetPage(page);
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Widget book');
  await widget.selectBook('Lisbon trip');
  await expect.poll(() => widget.getBalance(MONTH)).toBe('−€86.40');

  await widget.pressAddButton();
  await editor.typeAmount('3.60');
  await editor.save();

  await expect.poll(() => widget.getBalance(MONTH)).toBe('−€90.00');
  await expect(app.getText('Lisbon trip')).toBeVisible();
});

test('a deleted widget book falls back to the current book', async ({
  app,
  page,
}) => {
  const widget = new WidgetPage(page);
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Widget book');
  await widget.selectBook('Lisbon trip');
  await app.getButton('Back').click();

  await new BooksPage(page).deleteBook('Lisbon trip');

  await app.openTab('Settings');
  await expect(app.getButton(/^Widget book/)).toContainText('Household');
  await expect
    .poll(() => widget.getSnapshot())
    .toMatchObject({ bookName: 'Household' });
});
