import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

/** Scrolls repeatedly, because each viewport change can reset the offset. */
function keepScrolledToEnd(app) {
  return app
    .getButton(/^About/)
    .evaluate(row => setInterval(() => row.scrollIntoView(), 50));
}

test('Settings and About', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openTab('Settings');
  await captureScreen(page, 'settings');

  await keepScrolledToEnd(app);
  await captureScreen(page, 'settings-scrolled');

  await app.openSetting('Appearance');
  await captureScreen(page, 'settings-appearance');
  await app.getButton('Close').click();

  await app.openSetting('About');
  await captureScreen(page, 'about');

  await app.getButton('Open-source licences').click();
  await captureScreen(page, 'about-licenses');

  await app.getButton(/^@react-native-vector-icons\/material/).click();
  await captureScreen(page, 'about-license-text');
});

test('Settings with the longest content', async ({ app, page }) => {
  await app.open({ dataSet: 'longest' });
  await app.openTab('Settings');
  await keepScrolledToEnd(app);
  await captureScreen(page, 'settings-longest');
});
