import type { Page } from '@playwright/test';
import { AppPage } from './AppPage';

/** The book sheets. `createBook`, `switchBook` and `deleteBook` end on Home. */
export class BooksPage {
  readonly app: AppPage;

  constructor(readonly page: Page) {
    this.app = new AppPage(page);
  }

  async openSwitcher() {
    await this.app.openTab('Home');
    // The first button of Home is the current book's name.
    await this.page.getByRole('button').first().click();
  }

  getCard(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) });
  }

  async openMenu(name) {
    await this.getCard(name).hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog', { name }).waitFor();
    await this.page.mouse.up();
  }

  async openCurrencyPicker() {
    await this.app.getButton(/^Currency, /).click();
  }

  async selectCurrency(code) {
    await this.page.getByLabel('Search by name or code').fill(code);
    await this.page
      .getByRole('radio', { name: new RegExp(`^${code},`) })
      .click();
  }

  async createBook(name, currencyCode) {
    await this.openSwitcher();
    await this.app.getButton('New book').click();
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.openCurrencyPicker();
    await this.selectCurrency(currencyCode);
    await this.app.getButton('Save').click();
    await this.app.getButton(name).waitFor();
  }

  async switchBook(name) {
    await this.openSwitcher();
    await this.getCard(name).click();
    await this.app.getButton(name).waitFor();
  }

  async deleteBook(name) {
    await this.openSwitcher();
    await this.openMenu(name);
    await this.app.getButton('Delete').click();
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Delete' })
      .click();
    await this.app.getButton('Close').click();
  }
}
