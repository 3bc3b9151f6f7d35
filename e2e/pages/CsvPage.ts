import { readFile } from 'node:fs/promises';
import type { AppPage } from './AppPage';

/** The Export CSV and Import CSV screens. */
export class CsvPage {
  constructor(readonly app: AppPage) {}

  /** `content` is the file's bytes or its lines. */
  async chooseFile(name, content, buttonName = /^Choose (another )?file$/) {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.getButton(buttonName).click();
    const buffer = Array.isArray(content)
      ? Buffer.from(content.join('\n'))
      : content;
    await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
  }

  /** Returns the file that the share sheet receives. */
  async exportFile() {
    const downloadEvent = this.app.page.waitForEvent('download');
    await this.app.getButton(/^Export [\d,]+ entr/).click();
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  selectOption(name) {
    return this.app.page.getByRole('radio', { name }).click();
  }

  /** Imports a file that raises no question, and opens its entries on Home. */
  async importFile(lines) {
    await this.app.openSetting('Import CSV');
    await this.chooseFile('history.csv', lines);
    await this.app.getButton(/^Import \d+ entr/).click();
    await this.app.getButton('Show entries').click();
  }
}
