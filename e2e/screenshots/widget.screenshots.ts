import { LockPage } from '../pages/LockPage';
import { WidgetPage } from '../pages/WidgetPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('widgets', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Widget book');
  await captureScreen(page, 'widgets');

  await new WidgetPage(page).selectBook('Lisbon trip');
  await captureScreen(page, 'widgets-trip-book');
});

test('widgets with the lock on', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await new LockPage(app).enableLock('1234');
  await app.openSetting('Widget book');
  await captureScreen(page, 'widgets-hidden');
});

test('widgets with the longest content', async ({ app, page }) => {
  await app.open({ dataSet: 'longest' });
  await app.openSetting('Widget book');
  await captureScreen(page, 'widgets-longest');
});
