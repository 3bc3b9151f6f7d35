import { LockPage } from '../pages/LockPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('lock set-up and lock screen', async ({ app, page }) => {
  const lock = new LockPage(app);
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Set passcode');
  await captureScreen(page, 'passcode-setup');

  await lock.enterPasscode('1234');
  await lock.enterPasscode('1234');
  await lock.getSwitch('Unlock with biometrics').click();
  await captureScreen(page, 'lock-options');

  await app.getButton('Done').click();
  await captureScreen(page, 'settings-lock-on');

  await page.evaluate(() => {
    window.previewPlatform.authenticator.biometricResult = 'cancelled';
  });
  await app.simulateBackground(61_000);
  await lock.enterPasscode('99');
  await captureScreen(page, 'lock');

  await app.getButton('9').click();
  await app.getButton('9').click();
  await captureScreen(page, 'lock-wrong-passcode');

  for (let attempt = 1; attempt < 5; attempt++) {
    await lock.enterPasscode('9999');
  }
  await captureScreen(page, 'lock-lockout');
});

test('passcode recovery', async ({ app, page }) => {
  await app.open();
  await new LockPage(app).enableLock('1234');
  await page.evaluate(() =>
    window.previewPlatform.secureStorage.clearSecrets(),
  );
  await app.simulateBackground(61_000);
  await captureScreen(page, 'lock-recovery');
});
