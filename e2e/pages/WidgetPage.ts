import type { Page } from '@playwright/test';

/** The Widget screen, and the snapshot that the home-screen widgets get. */
export class WidgetPage {
  constructor(readonly page: Page) {}

  async selectBook(bookName) {
    await this.page.getByRole('radio', { name: bookName }).click();
    await this.page.getByRole('group').getByText(bookName).first().waitFor();
  }

  getSnapshot() {
    return this.page.evaluate(() =>
      JSON.parse(window.previewPlatform.widget.getSnapshotJson()),
    );
  }

  async getBalance(month) {
    const { months, defaultAmounts } = await this.getSnapshot();
    return (months[month] ?? defaultAmounts).balance;
  }

  async pressAddButton() {
    const { addEntryUrl } = await this.getSnapshot();
    await this.page.evaluate(
      url => window.previewPlatform.links.receiveUrl(url),
      addEntryUrl,
    );
  }
}
