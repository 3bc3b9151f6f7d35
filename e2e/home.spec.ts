import { EntryEditorPage } from './pages/EntryEditorPage';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

test('a fresh install has one empty book with totals of 0', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);

  await app.open();

  await expect(app.getText('No entries this month')).toBeVisible();
  await expect(home.getBalance()).toHaveAccessibleName(
    'October balance, $0.00',
  );
  await expect(home.getSummaryCard('Income')).toContainText('$0.00');
  await expect(home.getSummaryCard('Expense')).toContainText('$0.00');
  await app.getButton('My book').click();
  await expect(app.getText(/^USD · \d/)).toHaveText(['USD · 0 entries']);
});

test('a swiped entry is deleted, and Undo brings it back', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });

  await home.deleteRow('Ramen night');

  await expect(home.getRow('Ramen night')).toBeHidden();
  await app.getButton('Undo').click();
  await expect(home.getRow('Ramen night')).toBeInViewport({ ratio: 1 });
  await expect(app.getText('−$29.30')).toBeVisible();
});

test('swiping a row closes the one that was open', async ({ app, page }) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.swipeRow('Ramen night');

  await home.swipeRow('Flat white');

  await expect(app.getButton('Delete')).toHaveCount(1);
  await expect(home.getRow('Ramen night')).toBeInViewport({ ratio: 1 });
});

test('a recycled row is neither swiped nor collapsed', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.deleteRow('Ramen night');
  await app.getButton('Undo').waitFor();
  await home.swipeRow('Sold the old desk');

  await home.scrollList(5000);

  await expect(home.getRow('Rent')).toBeInViewport();
  await expect(app.getButton('Delete')).toHaveCount(0);
  const rowBoxes = await Promise.all(
    (await app.getButton(/, [−+]\$/).all()).map(row => row.boundingBox()),
  );
  const rowTops = rowBoxes.map(box => box.y).sort((a, b) => a - b);
  const rowDistances = rowTops
    .slice(1)
    .map((top, index) => top - rowTops[index]);
  expect(new Set(rowBoxes.map(box => box.x))).toEqual(new Set([16]));
  expect(Math.min(...rowDistances)).toBe(64);
});

test('the header collapses on scroll and expands for another month', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.getRow('Ramen night').waitFor();

  await home.scrollList(600);

  await expect(home.getSummaryCard('Income')).not.toBeInViewport({
    ratio: 0.1,
  });
  await expect(app.getButton('Household')).toBeInViewport({ ratio: 1 });
  await app.getButton('Previous month').click();
  await expect(home.getBalance()).toBeInViewport({ ratio: 1 });
});

test('the list scrolls to an entry that was just saved', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.getRow('Ramen night').waitFor();
  await home.scrollList(5000);
  await expect(home.getRow('Rent')).toBeInViewport();

  await new EntryEditorPage(page).addEntry({ amount: 7, note: 'Bagel' });

  await expect(home.getRow('Bagel')).toBeInViewport({ ratio: 1 });
});

test('the list follows an entry that moved to another month', async ({
  app,
  page,
}) => {
  const home = new HomePage(page);
  const editor = new EntryEditorPage(page);
  await app.open({ dataSet: 'sample' });
  await home.getRow('Ramen night').click();
  await editor.getButton(/^Date, /).click();
  await page
    .getByRole('dialog', { name: 'Date' })
    .getByLabel('Previous month')
    .click();
  await page.getByLabel(/^September 2, 2026/).click();

  await editor.save();

  await expect(app.getButton('September 2026')).toBeVisible();
  await expect(home.getRow('Ramen night')).toBeInViewport({ ratio: 1 });
});
