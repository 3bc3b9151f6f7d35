import { SearchPage } from '../pages/SearchPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('search', async ({ app, page }) => {
  const searchPage = new SearchPage(app);
  await app.open({ dataSet: 'sample' });

  await searchPage.search('#dining #friends dinner');
  await searchPage.getField().press('Enter');
  await searchPage.selectPeriod('Year');
  await searchPage.selectType('Expense');
  await searchPage.toggleAllBooks();
  await captureScreen(page, 'search');

  await app.getButton('This year').click();
  await captureScreen(page, 'search-date-range');
  await app.getButton('Done').click();

  await searchPage.clearSearch();
  await searchPage.search('co');
  await captureScreen(page, 'search-typing');

  await app.getButton('Add #coffee').click();
  await captureScreen(page, 'search-tag-insights');

  await searchPage.search('#rent ');
  await captureScreen(page, 'search-no-results');

  await searchPage.changeTag('#rent', 'Exclude');
  await app.getButton('not #rent').click();
  await captureScreen(page, 'search-tag-actions');
  await app.getButton('Close').click();

  await searchPage.clearSearch();
  await captureScreen(page, 'search-start');

  await searchPage.toggleAllBooks();
  await captureScreen(page, 'search-all-books');

  await searchPage.toggleAllBooks();
  await searchPage.selectPeriod('Month');
  await captureScreen(page, 'search-both-types');
});

test('search without entries', async ({ app, page }) => {
  await app.open();
  await app.openTab('Search');
  await captureScreen(page, 'search-empty');
});

test('search with the longest content', async ({ app, page }) => {
  const searchPage = new SearchPage(app);
  const tags = Array.from(
    { length: 10 },
    (_, index) => `#weekend_accommodate${index} `,
  );
  await app.open({ dataSet: 'longest' });

  await searchPage.search(tags[0]);
  await captureScreen(page, 'search-tag-insights-longest');

  await searchPage.search(tags.slice(1, 5).join(''));
  await searchPage.search(tags.slice(5).join(''));
  await searchPage.toggleAllBooks();
  await captureScreen(page, 'search-longest');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('search', async ({ app, page }) => {
    await app.open({ dataSet: 'sample' });
    await app.openTab('Search');
    await app.getButton(/^#coffee, /).click();
    await captureScreen(page, 'search-german');
  });
});
