import { BooksPage } from './pages/BooksPage';
import { EntryEditorPage } from './pages/EntryEditorPage';
import { SearchPage } from './pages/SearchPage';
import { expect, test } from './support/test';

test('totals all books per currency and edits a match in its own book', async ({
  app,
  page,
}) => {
  const books = new BooksPage(page);
  const editor = new EntryEditorPage(page);
  const searchPage = new SearchPage(app);
  await app.open();
  await books.createBook('Seoul', 'KRW');
  await editor.addEntry({ amount: 87000, note: 'Barbecue' });
  await books.createBook('Lisbon', 'EUR');
  await editor.addEntry({ amount: '18.50' });

  await app.openTab('Search');
  await searchPage.toggleAllBooks();

  await expect(searchPage.getCurrencyTotals()).toHaveText([
    'KRW total−₩87,000',
    'EUR total−€18.50',
  ]);

  await app.getButton(/^Barbecue/).click();
  await editor.selectType('income');
  await editor.save();

  await expect(searchPage.getCurrencyTotals()).toHaveText([
    'KRW total+₩87,000',
    'EUR total−€18.50',
  ]);
});

test('turns finished tags into chips without interrupting typing', async ({
  app,
}) => {
  const searchPage = new SearchPage(app);
  await app.open({ dataSet: 'sample' });
  await app.openTab('Search');

  await searchPage.getField().pressSequentially('#coffee -#work lat');

  await expect(app.getButton('#coffee')).toBeVisible();
  await expect(app.getButton('not #work')).toBeVisible();
  await expect(searchPage.getField()).toHaveValue('lat');
  await expect(searchPage.getField()).toBeFocused();
  await expect(app.getButton(/^Lattes for two/).first()).toBeVisible();
  await expect(app.getButton(/^Flat white/)).toHaveCount(0);
});

test('loads older pages while scrolling', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await new SearchPage(app).search('#coffee');
  await app.getText('Last 12 months').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText('2025').first()).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
