import { act, screen } from '@testing-library/react-native';
import { buildBackupJson, zipBackupJson } from '../../../test/backupFiles';
import { buildEntry } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { showNotice } from '../../components/Notice/showNotice';
import { saveEntry } from '../../database/entries';
import { getLedgerCounts } from '../../database/ledgerCounts';
import { updateSettings } from '../../database/settings';
import { MAX_BACKUP_BYTES } from '../../domain/backup';
import { runWithAutomaticBackup } from '../../services/backup/automaticBackups';
import {
  linkRemote,
  saveRemoteBackup,
} from '../../services/backup/remoteBackups';

let context;

beforeEach(async () => {
  context = await createTestContext({
    entries: Array.from({ length: 5 }, () => buildEntry()),
  });
  await updateSettings(context.database, { dailyBackupEnabled: false });
});

async function openRestore(options = {}) {
  await renderApp({ context, ...options });
  await navigateTo('Restore');
}

async function chooseFile(json = buildBackupJson()) {
  context.platform.fileDialogs.onPick = async () => ({
    name: 'attachment.bin',
    bytes: zipBackupJson(json),
  });
  await pressControl('Choose file');
}

async function confirmRestore() {
  await pressControl('Replace all data');
  await screen.findByText('Backup restored');
}

async function getEntryCount() {
  return (await getLedgerCounts(context.database)).entryCount;
}

describe('a file', () => {
  it.each([1, 2])('is previewed at font scale %i', async fontScale => {
    await openRestore({ fontScale });

    await chooseFile();

    expect(
      await screen.findByLabelText('Entries: 5 on this phone, 3 in backup'),
    ).toHaveTextContent(/2 fewer/);
    expect(
      screen.getByLabelText('Books: 1 on this phone, 2 in backup'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Oct 20, 2026 at 8:12\sPM$/)).toBeOnTheScreen();
  });

  it('replaces the data and opens Home', async () => {
    await openRestore();
    await chooseFile();

    await confirmRestore();

    expect(await screen.findByText('Café, "the usual"')).toBeOnTheScreen();
    expect(await getEntryCount()).toBe(3);
  });

  it('changes nothing when the preview is cancelled', async () => {
    await openRestore();
    await chooseFile();

    await pressControl('Cancel');

    await screen.findByRole('button', { name: 'Choose file' });
    expect(await getEntryCount()).toBe(5);
  });

  it('shows no error when the picker is cancelled', async () => {
    await openRestore();

    await pressControl('Choose file');

    await screen.findByRole('button', { name: 'Choose file', busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    [{ books: [] }, 'This file is not a valid backup'],
    [{ formatVersion: 2 }, 'Update the app to restore this backup'],
  ])('with %j shows "%s"', async (overrides, expectedMessage) => {
    await openRestore();

    await chooseFile(buildBackupJson(overrides));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is not restored when the snapshot fails', async () => {
    context.platform.archiver.zipFile = () =>
      Promise.reject(new Error('ENOSPC'));
    await openRestore();
    await chooseFile();

    await pressControl('Replace all data');

    expect(
      await screen.findByText('Could not save a snapshot first'),
    ).toBeOnTheScreen();
    expect(await getEntryCount()).toBe(5);
  });
});

describe('a running restore', () => {
  beforeEach(async () => {
    context.platform.archiver.zipFile = () => new Promise(() => undefined);
    await openRestore();
    await chooseFile();
  });

  it('shows its progress and cannot be closed', async () => {
    await pressControl('Replace all data');
    await screen.findByText('30%');

    await act(async () => context.platform.device.pressBack());

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('removes an Undo notice', async () => {
    const action = { label: 'Undo', onPress: jest.fn() };
    await act(async () =>
      showNotice({ message: 'Deleted', icon: 'check', action }),
    );
    const undoLabel = await screen.findByText('Undo', {
      includeHiddenElements: true,
    });

    await pressControl('Replace all data');

    await screen.findByText('30%');
    expect(undoLabel).not.toBeOnTheScreen();
  });
});

describe('Dropbox', () => {
  beforeEach(() => linkRemote(context));

  it('restores a listed backup', async () => {
    await saveRemoteBackup(context);
    await saveEntry(context.database, buildEntry());
    await openRestore();

    await pressControl(/Oct 22, 2026/);
    await confirmRestore();

    expect(await getEntryCount()).toBe(5);
  });

  it('lists again after the connection returns', async () => {
    context.platform.backupRemote.isOffline = true;
    await openRestore();
    await screen.findByText('No connection; use Share instead');

    context.platform.backupRemote.isOffline = false;
    await pressControl('Try again');

    expect(
      await screen.findByText('No backups in Dropbox yet'),
    ).toBeOnTheScreen();
  });

  it('lists again after revoked access is granted anew', async () => {
    await context.platform.secureStorage.removeSecret('dropboxToken');
    await openRestore();

    await pressControl('Connect Dropbox');

    expect(
      await screen.findByText('No backups in Dropbox yet'),
    ).toBeOnTheScreen();
  });

  it('refuses an oversized file without downloading it', async () => {
    const { backupRemote } = context.platform;
    await backupRemote.uploadBackup(
      'a.zip',
      new Uint8Array(MAX_BACKUP_BYTES + 1),
    );
    const downloadBackup = jest.spyOn(backupRemote, 'downloadBackup');
    await openRestore();

    await pressControl(/128.0 MB/);

    expect(
      await screen.findByText('This backup is too large'),
    ).toBeOnTheScreen();
    expect(downloadBackup).not.toHaveBeenCalled();
  });

  it('is hidden in a build without an app key', async () => {
    context.platform.backupRemote = null;

    await openRestore();

    await screen.findByText('No snapshots yet');
    expect(screen.queryByText(/Dropbox/)).not.toBeOnTheScreen();
  });
});

it('restores a snapshot', async () => {
  await runWithAutomaticBackup(context, 'csvImport', () =>
    saveEntry(context.database, buildEntry()),
  );
  await openRestore();

  await pressControl(/Before a CSV import/);
  await confirmRestore();

  expect(await getEntryCount()).toBe(5);
});
