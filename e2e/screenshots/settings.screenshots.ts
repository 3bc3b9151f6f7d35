import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
}

test('Settings and About', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openTab('Settings');
  await captureScreen(page, 'settings');

  await scrollToEnd(page);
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
  await app.getText('General').waitFor();
  await scrollToEnd(page);
  await captureScreen(page, 'settings-longest');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('Settings', async ({ app, page }) => {
    await app.open({ dataSet: 'sample' });
    await app.openTab('Settings');
    await captureScreen(page, 'settings-de');
  });
});
