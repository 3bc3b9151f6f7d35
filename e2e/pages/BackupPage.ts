import fs from 'node:fs/promises';
import type { AppPage } from './AppPage';

/** The Backup and Restore screens. */
export class BackupPage {
  constructor(readonly app: AppPage) {}

  /** Returns the file that the share sheet received. */
  async shareBackup() {
    const downloadEvent = this.app.page.waitForEvent('download');
    await this.app.getButton('Share backup file').click();
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      buffer: await fs.readFile(await download.path()),
    };
  }

  async chooseFile({ name, buffer }) {
    const chooserEvent = this.app.page.waitForEvent('filechooser');
    await this.app.getButton('Choose file').click();
    const chooser = await chooserEvent;
    await chooser.setFiles({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    });
  }

  async confirmRestore() {
    await this.app.getButton('Replace all data').click();
    await this.app.getText('Backup restored').waitFor();
  }

  async saveToDropbox() {
    await this.app.getButton('Save to Dropbox').click();
    await this.app.getText('Saved to Dropbox').waitFor();
  }

  getCountRow(label) {
    return this.app.page.getByRole('group', { name: `${label}:` });
  }

  setOffline(isOffline) {
    return this.app.page.evaluate(value => {
      window.previewPlatform.backupRemote.isOffline = value;
    }, isOffline);
  }

  goBack() {
    return this.app.getButton('Back').click();
  }
}
