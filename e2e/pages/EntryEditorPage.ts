import type { Locator, Page } from '@playwright/test';
import { getKeyNames } from '../../test/keypadKeys';

export class EntryEditorPage {
  readonly sheet: Locator;

  constructor(readonly page: Page) {
    this.sheet = page.getByRole('dialog', {
      name: /^(New|Edit|Edit recurring) entry$/,
    });
  }

  getButton(name) {
    return this.sheet.getByRole('button', { name, exact: true });
  }

  /** Takes "Amount", "Note" or "Add tag". */
  getField(name) {
    return this.sheet.getByRole('textbox', { name, exact: true });
  }

  async open() {
    await this.page.getByRole('button', { name: 'Add entry' }).last().click();
    await this.sheet.waitFor();
  }

  /** Presses the keypad keys for `text`, such as "12.50" or "37/2+6". */
  async typeAmount(text) {
    for (const name of getKeyNames(text)) {
      await this.getButton(name).click();
    }
  }

  /** Takes "expense" or "income". */
  selectType(type) {
    return this.sheet.getByRole('radio', { name: type }).click();
  }

  /** Takes the start of an option's label, such as "Monthly". */
  async selectRepeat(label) {
    await this.getButton(/^Repeat, /).click();
    await this.page
      .getByRole('radio', { name: new RegExp(`^${label}`) })
      .click();
  }

  async addTags(tagNames) {
    await this.getField('Add tag').fill(tagNames.join(' '));
    await this.getField('Add tag').press('Enter');
  }

  async save() {
    await this.getButton('Save').click();
    await this.sheet.waitFor({ state: 'detached' });
  }

  /** Deletes the open entry or rule and confirms. */
  async deleteRecord() {
    await this.getButton('Delete').click();
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: 'Delete' })
      .click();
    await this.page
      .getByLabel('Amount', { exact: true })
      .waitFor({ state: 'detached' });
  }

  async addEntry({
    type = 'expense',
    amount,
    note = '',
    tagNames = [],
    repeat = '',
  }) {
    await this.open();
    await this.selectType(type);
    await this.typeAmount(String(amount));
    if (repeat) {
      await this.selectRepeat(repeat);
    }
    if (note) {
      await this.getField('Note').fill(note);
    }
    if (tagNames.length > 0) {
      await this.addTags(tagNames);
    }
    await this.save();
  }
}
