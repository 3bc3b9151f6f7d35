import type { AppPage } from './AppPage';

export class LockPage {
  constructor(readonly app: AppPage) {}

  /** Waits until the previous attempt is cleared. */
  async enterPasscode(passcode) {
    await this.app.page.getByRole('img', { name: '0 of 4 digits' }).waitFor();
    for (const digit of passcode) {
      await this.app.getButton(digit).click();
    }
  }

  getSwitch(name) {
    return this.app.page.getByRole('switch', { name: new RegExp(`^${name}`) });
  }

  /** Stops at the sheet that offers biometrics and widget amounts. */
  async setPasscode(passcode) {
    await this.app.openTab('Settings');
    await this.getSwitch('Lock').click();
    await this.enterPasscode(passcode);
    await this.enterPasscode(passcode);
  }

  async enableLock(passcode) {
    await this.setPasscode(passcode);
    await this.app.getButton('Done').click();
    await this.app.getButton('Change passcode').waitFor();
  }

  advanceTime(durationMs) {
    return this.app.page.evaluate(
      duration => window.previewPlatform.clock.advanceTime(duration),
      durationMs,
    );
  }
}
