import type { AppPage } from './AppPage';

export class SearchPage {
  constructor(readonly app: AppPage) {}

  getField() {
    return this.app.page.getByRole('textbox', { name: 'Search', exact: true });
  }

  /** Opens the Search tab and replaces the text of its field. */
  async search(text) {
    await this.app.openTab('Search');
    await this.getField().fill(text);
  }

  clearSearch() {
    return this.app.getButton('Clear search').click();
  }

  toggleAllBooks() {
    return this.app.page.getByRole('switch', { name: 'All books' }).click();
  }

  /** `action` is "Exclude", "Include" or "Remove". */
  async changeTag(chipName, action) {
    await this.app.getButton(chipName).click();
    await this.app.getButton(new RegExp(`^${action} `)).click();
  }

  /** `unit` is "Month" or "Year". */
  async selectPeriod(unit) {
    await this.app.getButton('Any date').click();
    await this.app.page.getByRole('radio', { name: unit }).click();
    await this.app.getButton('Done').click();
  }

  async selectType(type) {
    await this.app.getButton('Any type').click();
    await this.app.page.getByRole('radio', { name: type }).click();
  }

  getCurrencyTotals() {
    return this.app.page.getByLabel(/^[A-Z]{3} total, /);
  }
}
