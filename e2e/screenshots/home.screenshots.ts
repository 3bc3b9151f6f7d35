import { BooksPage } from '../pages/BooksPage';
import { HomePage } from '../pages/HomePage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

/** Makes the queries on entries hang or fail, as `outcome` says. */
function interceptEntryQueries(page, outcome) {
  return page.evaluate(async queryOutcome => {
    const connection = await window.previewPlatform.openSqlConnection();
    const { execute } = connection;
    connection.execute = (sql, parameters) => {
      if (!sql.includes('FROM entry')) {
        return execute(sql, parameters);
      }
      return queryOutcome === 'pending'
        ? new Promise(() => {})
        : Promise.reject(new Error('SQLITE_IOERR'));
    };
  }, outcome);
}

test('home', async ({ app, page }) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.getRow('Flat white').waitFor();
  await captureScreen(page, 'home');

  await home.scrollList(500);
  await captureScreen(page, 'home-scrolled');

  await new BooksPage(page).switchBook('Lisbon trip');
  await app.getButton('Previous month').click();
  await captureScreen(page, 'home-trip-book');
});

test('swipe and undo', async ({ app, page }) => {
  const home = new HomePage(page);
  await app.open({ dataSet: 'sample' });
  await home.deleteRow('Flat white');
  await app.getButton('Undo').waitFor();
  await home.swipeRow('Weekly shop');
  await captureScreen(page, 'home-swipe-undo');
});

test('home without data', async ({ app, page }) => {
  await app.open();
  await app.getButton('USD · Change').waitFor();
  await captureScreen(page, 'home-empty');

  await interceptEntryQueries(page, 'rejected');
  await app.getButton('Next month').click();
  await captureScreen(page, 'home-error');

  await interceptEntryQueries(page, 'pending');
  await app.getButton('Next month').click();
  await captureScreen(page, 'home-loading');
});

test('home with the longest content', async ({ app, page }) => {
  await app.open({ dataSet: 'longest' });
  await new HomePage(page).getRow('Deposit').waitFor();
  await captureScreen(page, 'home-longest');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('home', async ({ app, page }) => {
    await app.open({ dataSet: 'sample' });
    await new HomePage(page).swipeRow('Ramen night');
    await captureScreen(page, 'home-german');
  });
});
