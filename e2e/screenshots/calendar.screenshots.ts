import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('calendar', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openTab('Calendar');
  await app.getButton(/^October 15, 2026/).click();
  await captureScreen(page, 'calendar');

  await app.getButton('October 27, 2026').click();
  await captureScreen(page, 'calendar-empty-day');

  await app.getButton('October 2026').click();
  await captureScreen(page, 'month-picker');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('calendar with the longest content', async ({ app, page }) => {
    await app.open({ dataSet: 'longest' });
    await app.openTab('Calendar');
    await captureScreen(page, 'calendar-longest-de');
  });
});
