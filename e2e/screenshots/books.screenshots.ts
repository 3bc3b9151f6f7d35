import { BooksPage } from '../pages/BooksPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('book switcher', async ({ app, page }) => {
  const books = new BooksPage(page);
  await app.open({ dataSet: 'sample' });
  await books.openSwitcher();
  await captureScreen(page, 'book-switcher');

  await books.openMenu('Lisbon trip');
  await captureScreen(page, 'book-switcher-menu');

  await app.getButton('Edit').click();
  await captureScreen(page, 'book-editor-edit');

  await app.getButton('Delete').click();
  await captureScreen(page, 'book-delete-dialog');
});

test('new book', async ({ app, page }) => {
  const books = new BooksPage(page);
  await app.open({ dataSet: 'sample' });
  await books.openSwitcher();
  await app.getButton('New book').click();
  await app.getButton('Save').click();
  await captureScreen(page, 'book-editor-error');

  await page.getByRole('textbox', { name: 'Name' }).fill('Kyoto in spring');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await books.openCurrencyPicker();
  await books.selectCurrency('JPY');
  await captureScreen(page, 'book-editor');

  await books.openCurrencyPicker();
  await captureScreen(page, 'currency-picker');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('books with the longest content', async ({ app, page }) => {
    const books = new BooksPage(page);
    await app.open({ dataSet: 'longest' });
    await books.openSwitcher();
    await captureScreen(page, 'book-switcher-longest');

    await books.openMenu('Workshop');
    await app.getButton('Bearbeiten').click();
    await captureScreen(page, 'book-editor-longest');
  });
});
