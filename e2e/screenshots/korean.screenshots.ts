import { BooksPage } from '../pages/BooksPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test.use({ locale: 'ko-KR' });

test('tabs in Korean', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  for (const name of ['Home', 'Calendar', 'Ranking']) {
    await app.openTab(name);
    await captureScreen(page, `${name.toLowerCase()}-ko`);
  }

  await app.openTab('Search');
  await app.getButton(/^#coffee, /).click();
  await captureScreen(page, 'search-ko');
});

test('fresh install in Korean', async ({ app, page }) => {
  await app.open();
  await captureScreen(page, 'home-empty-ko');

  await app.getButton('내역 추가').last().click();
  await page.getByRole('textbox', { name: '금액' }).fill('4500');
  await app.getButton('#커피 추가').click();
  await captureScreen(page, 'entry-editor-ko');

  await app.getButton('저장').click();
  await new BooksPage(page).openSwitcher();
  await app.getButton('새 가계부').click();
  await captureScreen(page, 'book-editor-ko');
});
