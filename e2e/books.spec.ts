import { BooksPage } from './pages/BooksPage';
import { EntryEditorPage } from './pages/EntryEditorPage';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

test('the first book takes another currency from its empty state', async ({
  app,
  page,
}) => {
  await app.open();

  await app.getButton('USD · Change').click();
  await new BooksPage(page).selectCurrency('EUR');

  await expect(new HomePage(page).getBalance()).toContainText('€0.00');
});

test('deleting the current book opens the first remaining one', async ({
  app,
  page,
}) => {
  await app.open({ dataSet: 'sample' });

  await new BooksPage(page).deleteBook('Household');

  await expect(app.getButton('Lisbon trip')).toBeVisible();
  await expect(new HomePage(page).getBalance()).toContainText('−€86.40');
});

test('a USD book and a JPY book keep their own totals after a reload', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  const books = new BooksPage(page);
  const editor = new EntryEditorPage(page);
  await app.open();
  await editor.addEntry({ amount: '12.50' });
  await books.createBook('Kyoto', 'JPY');
  await editor.addEntry({ amount: '1250' });
  await expect(home.getBalance()).toContainText('−¥1,250');

  await app.open();

  await expect(home.getBalance()).toContainText('−¥1,250');
  await books.switchBook('My book');
  await expect(home.getBalance()).toContainText('−$12.50');
});

test('a tap outside the long-press menu returns to the switcher', async ({
  app,
  page,
}) => {
  const books = new BooksPage(page);
  await app.open({ dataSet: 'sample' });
  await books.openSwitcher();
  await books.openMenu('Seoul');

  await page.mouse.click(40, 100);

  await expect(app.getButton('New book')).toBeVisible();
});
