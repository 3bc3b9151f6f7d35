import { act, fireEvent, screen } from '@testing-library/react-native';
import { unzipBackupJson } from '../../../test/backupFiles';
import { buildEntry } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { deferFailure } from '../../../test/deferFailure';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { getSettings, updateSettings } from '../../database/settings';
import { runWithAutomaticBackup } from '../../services/backup/automaticBackups';
import { linkRemote } from '../../services/backup/remoteBackups';

let context;

beforeEach(async () => {
  context = await createTestContext({ entries: [buildEntry()] });
  await updateSettings(context.database, { dailyBackupEnabled: false });
});

async function openBackup(options = {}) {
  await renderApp({ context, ...options });
  await navigateTo('Backup');
}

describe('sharing', () => {
  it.each([1, 2])('shares a backup at font scale %i', async fontScale => {
    await openBackup({ fontScale });

    await pressControl('Share backup file');

    expect(
      await screen.findByText('No new entries since then'),
    ).toBeOnTheScreen();
    const [{ bytes }] = context.platform.fileDialogs.sharedFiles;
    expect(unzipBackupJson(bytes).entries).toHaveLength(1);
  });

  it('shares once after a double tap', async () => {
    await openBackup();
    const button = screen.getByRole('button', { name: 'Share backup file' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Backup shared');
    expect(context.platform.fileDialogs.sharedFiles).toHaveLength(1);
  });

  it('reports a backup that could not be written', async () => {
    context.platform.archiver.zipFile = () =>
      Promise.reject(new Error('ENOSPC'));
    await openBackup();

    await pressControl('Share backup file');

    expect(
      await screen.findByText('Could not create the backup'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['2026-10-20T23:59:00', '2 days ago'],
    ['2026-10-21T23:59:00', 'Yesterday'],
    ['2026-10-22T00:01:00', 'Today'],
  ])('describes a backup of %s as "%s"', async (localTime, expectedLabel) => {
    const lastBackupAt = new Date(localTime).toISOString();
    await updateSettings(context.database, { lastBackupAt });

    await openBackup();

    expect(await screen.findByText('1 new entry since then')).toBeOnTheScreen();
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('Dropbox', () => {
  it('is hidden in a build without an app key', async () => {
    context.platform.backupRemote = null;

    await openBackup();

    await screen.findByText('No snapshots yet');
    expect(screen.queryByText(/Dropbox/)).not.toBeOnTheScreen();
  });

  it('connects, uploads and shows the time of the upload', async () => {
    await openBackup();

    await pressControl('Connect Dropbox');
    await pressControl('Save to Dropbox');

    expect(
      await screen.findByText(/^Last backup: Today, 9:4/),
    ).toBeOnTheScreen();
    expect(await context.platform.backupRemote.listBackups()).toHaveLength(1);
  });

  it('stays unlinked, without an error, after a cancelled sign-in', async () => {
    context.platform.backupRemote.linkAccount = async () => 'cancelled';
    await openBackup();

    await pressControl('Connect Dropbox');

    await screen.findByRole('button', { name: 'Connect Dropbox', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect((await getSettings(context.database)).dropboxLinked).toBe(false);
  });

  it.each([
    ['isOffline', 'No connection; use Share instead'],
    ['isFull', 'Your Dropbox is full; use Share instead'],
  ])('records no backup when %s', async (flagName, expectedMessage) => {
    await linkRemote(context);
    context.platform.backupRemote[flagName] = true;
    await openBackup();

    await pressControl('Save to Dropbox');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await getSettings(context.database)).toMatchObject({
      dropboxLinked: true,
      lastBackupAt: null,
    });
  });

  it('reports an upload that fails after Back', async () => {
    await linkRemote(context);
    const failUpload = deferFailure(
      context.platform.backupRemote,
      'uploadBackup',
    );
    await openBackup();
    await pressControl('Save to Dropbox');
    await pressControl('Back');

    await failUpload();

    expect(
      await screen.findByText('Could not save the backup to Dropbox'),
    ).toBeOnTheScreen();
  });

  it('unlinks when access was revoked', async () => {
    await linkRemote(context);
    await context.platform.secureStorage.removeSecret('dropboxToken');
    await openBackup();

    await pressControl('Save to Dropbox');

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
    expect(
      await screen.findByText('Dropbox refused access; connect again'),
    ).toBeOnTheScreen();
  });

  it('removes the token on Disconnect', async () => {
    await linkRemote(context);
    await openBackup();

    await pressControl('Disconnect');

    await screen.findByText('Not connected');
    expect(
      await context.platform.secureStorage.getSecret('dropboxToken'),
    ).toBeNull();
  });
});

describe('snapshots', () => {
  it('stores the state of the switch', async () => {
    await openBackup();

    await pressControl(/Automatic snapshots/, 'switch');

    await screen.findByRole('switch', { checked: true });
    expect((await getSettings(context.database)).dailyBackupEnabled).toBe(true);
  });

  it('lists three until all are requested', async () => {
    for (let count = 0; count < 5; count++) {
      await runWithAutomaticBackup(context, 'tagMerge', async () => undefined);
    }
    await openBackup();
    expect(await screen.findAllByText('Before merging tags')).toHaveLength(3);

    await pressControl('Show all 5 snapshots');

    expect(screen.getAllByText('Before merging tags')).toHaveLength(5);
  });
});
