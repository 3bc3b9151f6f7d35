import type { AppPage } from './AppPage';

export class TagManagerPage {
  constructor(readonly app: AppPage) {}

  open() {
    return this.app.openSetting('Tag Manager');
  }

  close() {
    return this.app.getButton('Back').click();
  }

  getNameField() {
    return this.app.page.getByRole('textbox', { name: 'Tag name' });
  }

  getRenameButtons() {
    return this.app.getButton(/^Rename #/);
  }

  async typeNewName(tagName, newName) {
    await this.app.getButton(`Rename #${tagName}`).click();
    await this.getNameField().fill(newName);
  }

  async renameTag(tagName, newName) {
    await this.typeNewName(tagName, newName);
    await this.app.getButton('Save').click();
  }
}
