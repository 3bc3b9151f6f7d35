import type { Page } from '@playwright/test';

export class HomePage {
  constructor(readonly page: Page) {}

  getBalance() {
    return this.page.getByLabel(/^\w+ balance, /).first();
  }

  /** Takes "Income" or "Expense". */
  getSummaryCard(title) {
    return this.page.getByLabel(new RegExp(`^${title}, `)).first();
  }

  /** Finds a row of any entry list by its note. */
  getRow(note) {
    return this.page
      .getByRole('button', { name: new RegExp(`^${note}`) })
      .first();
  }

  async swipeRow(note) {
    const row = this.getRow(note);
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 100, y + height / 2, {
      steps: 10,
    });
    await this.page.mouse.up();
  }

  async deleteRow(note) {
    await this.swipeRow(note);
    await this.page
      .getByRole('button', { name: 'Delete', exact: true })
      .click();
  }

  /** Scrolls from a point on the header, which must not block the list. */
  async scrollList(distance) {
    await this.page.mouse.move(100, 190);
    await this.page.mouse.wheel(0, distance);
  }
}
