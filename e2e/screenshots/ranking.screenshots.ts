import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('ranking', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openTab('Ranking');
  await captureScreen(page, 'ranking');

  await app.getButton('October 2026').click();
  await app.getText('All time').click();
  await captureScreen(page, 'ranking-all-time');
});

test('ranking without entries', async ({ app, page }) => {
  await app.open();
  await app.openTab('Ranking');
  await captureScreen(page, 'ranking-empty');
});

test('ranking with the longest content', async ({ app, page }) => {
  await app.open({ dataSet: 'longest' });
  await app.openTab('Ranking');
  await captureScreen(page, 'ranking-longest');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('ranking', async ({ app, page }) => {
    await app.open({ dataSet: 'sample' });
    await app.openTab('Ranking');
    await captureScreen(page, 'ranking-german');
  });
});
