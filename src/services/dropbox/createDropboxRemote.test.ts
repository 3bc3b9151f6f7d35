/** @jest-environment node */
import { createLinkedDropboxFixture } from '../../../test/dropbox/createDropboxFixture';

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

let remote;
let server;

beforeEach(async () => {
  ({ remote, server } = await createLinkedDropboxFixture());
});

async function listBackupNames() {
  return (await remote.listBackups()).map(backup => backup.name);
}

describe('uploadBackup', () => {
  it.each(['backup-2026-10-22-094100.zip', '가계부 "März" 💾.zip'])(
    'round-trips every byte value under the name %s',
    async name => {
      await remote.uploadBackup(name, ALL_BYTE_VALUES);

      const [backup] = await remote.listBackups();
      expect(backup).toMatchObject({ name, sizeBytes: 256 });
      expect(await remote.downloadBackup(backup.path)).toEqual(ALL_BYTE_VALUES);
    },
  );

  it('sends only the bytes of a subarray', async () => {
    await remote.uploadBackup('backup.zip', ALL_BYTE_VALUES.subarray(2, 5));

    expect(server.appFolder.findItem('/backup.zip').bytes).toEqual(
      Buffer.from([2, 3, 4]),
    );
  });

  it('keeps an existing file of the same name', async () => {
    await remote.uploadBackup('backup.zip', Uint8Array.of(1));

    await remote.uploadBackup('backup.zip', Uint8Array.of(2));

    expect(await listBackupNames()).toEqual(['backup.zip', 'backup (2).zip']);
  });

  it('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await remote.uploadBackup('backup.zip', ALL_BYTE_VALUES, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('rejects with insufficientSpace when the account is full', async () => {
    server.appFolder.freeBytes = 0;

    await expect(
      remote.uploadBackup('backup.zip', ALL_BYTE_VALUES),
    ).rejects.toMatchObject({ code: 'insufficientSpace' });
  });

  it('rejects a 200 response that has no file metadata', async () => {
    server.enqueueReply({ body: '<html>Sign in to this network</html>' });

    await expect(
      remote.uploadBackup('backup.zip', ALL_BYTE_VALUES),
    ).rejects.toMatchObject({ code: 'unexpectedResponse' });
  });
});

describe('listBackups', () => {
  it('returns the files of every page, newest first', async () => {
    for (const day of [3, 1, 5, 2, 4]) {
      const modifiedAt = `2026-10-0${day}T12:00:00Z`;
      server.appFolder.addFile(`${day}.zip`, Buffer.alloc(1), modifiedAt);
    }

    expect(await listBackupNames()).toEqual(
      [5, 4, 3, 2, 1].map(day => `${day}.zip`),
    );
  });

  it('omits directories and files that are not zip archives', async () => {
    server.appFolder.addDirectory('old.zip');
    server.appFolder.addFile('notes.txt');
    server.appFolder.addFile('Renamed.ZIP');

    expect(await listBackupNames()).toEqual(['Renamed.ZIP']);
  });
});

describe('downloadBackup', () => {
  it('uses GET and bypasses the HTTP cache', async () => {
    server.appFolder.addFile('backup.zip');

    await remote.downloadBackup('/backup.zip');

    expect(server.requests).toMatchObject([
      { method: 'GET', headers: { 'cache-control': 'no-cache, no-store' } },
    ]);
  });

  it('reports progress up to 1', async () => {
    server.appFolder.addFile('backup.zip');
    const onProgress = jest.fn();

    await remote.downloadBackup('/backup.zip', onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('rejects with notFound for a deleted file', async () => {
    await expect(remote.downloadBackup('/backup.zip')).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
