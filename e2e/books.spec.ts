import { BooksPage } from './pages/BooksPage';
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
