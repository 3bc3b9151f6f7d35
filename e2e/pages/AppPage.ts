import type { Page } from '@playwright/test';

export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens a fresh install, or the data set "sample", "longest" or "large". */
  async open({ dataSet = '', now = '2026-10-22T09:41:00' } = {}) {
    await this.page.goto(`/preview?now=${now}&${dataSet}`);
    await this.getTab('Home').waitFor({ timeout: 90_000 });
  }

  getTab(name) {
    const index = ['Home', 'Calendar', 'Ranking', 'Search', 'Settings'].indexOf(
      name,
    );
    return this.page.getByRole('tab').nth(index);
  }

  /** Takes the English name in every language. */
  openTab(name) {
    return this.getTab(name).click();
  }

  /** Opens the Settings row or tile whose name starts with `title`. */
  async openSetting(title) {
    await this.openTab('Settings');
    await this.getButton(new RegExp(`^${title}`)).click();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds exact text, except in hidden tabs and behind a sheet. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *, #controls *)'));
  }

  simulateBackground(durationMs) {
    return this.page.evaluate(
      duration => window.previewPlatform.simulateBackground(duration),
      durationMs,
    );
  }
}
