import { unzipSync } from 'fflate';
import { generateLedger } from '../../../dev/data/generatedLedger';
import { exportJson, unzipBackupJson } from '../../../test/backupFiles';
import { buildEntry, TEST_TODAY } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { saveEntry } from '../../database/entries';
import { getSettings } from '../../database/settings';
import { MAX_BACKUP_BYTES } from '../../domain/backup';
import { BATCH_SIZE } from '../batches';
import { createBackup, shareBackup } from './createBackup';
import { BackupTooLargeError } from './errors';

describe('createBackup', () => {
  it('names the archive after the local date and time', async () => {
    const now = new Date('2027-04-01T07:30:00');

    const { fileName } = await createBackup(await createTestContext({ now }));

    expect(fileName).toMatch(/^backup-2027-04-01-0730\d\d\.zip$/);
  });

  it('zips backup.json and nothing else', async () => {
    const context = await createTestContext();

    const { path } = await createBackup(context);

    const bytes = await context.platform.fileSystem.readBytes(path);
    expect(Object.keys(unzipSync(bytes))).toEqual(['backup.json']);
  });

  it('writes no settings or secrets', async () => {
    expect(await exportJson(await createTestContext())).toEqual({
      formatVersion: 1,
      createdAt: expect.any(String),
      appVersion: expect.any(String),
      books: [expect.objectContaining({ name: 'Household' })],
      entries: [],
      tags: [],
      entryTags: [],
      budgets: [],
      recurringRules: [],
    });
  });

  it('writes the entries on both sides of a deleted batch', async () => {
    const ledger = generateLedger(2 * BATCH_SIZE + 1, TEST_TODAY);
    const context = await createTestContext(ledger);
    await context.connection.execute(
      'DELETE FROM entry WHERE id BETWEEN 2 AND ?',
      [2 * BATCH_SIZE],
    );

    const { entries } = await exportJson(context);

    expect(entries).toMatchObject([
      { id: ledger.entries[0].id },
      { id: ledger.entries.at(-1).id },
    ]);
  });

  it('omits every part of an entry that is saved meanwhile', async () => {
    const context = await createTestContext({
      entries: [buildEntry({ tagNames: ['food'] })],
    });
    let pendingSave;

    const { path } = await createBackup(context, () => {
      pendingSave ??= saveEntry(
        context.database,
        buildEntry({ tagNames: ['late'] }),
      );
    });
    await pendingSave;

    const { entries, tags, entryTags } = unzipBackupJson(
      await context.platform.fileSystem.readBytes(path),
    );
    expect([entries.length, tags.length, entryTags.length]).toEqual([1, 1, 1]);
  });

  it('writes no backup that is too large to restore', async () => {
    const context = await createTestContext();
    context.platform.fileSystem.getFileSize = async () => MAX_BACKUP_BYTES + 1;
    const zipFile = jest.spyOn(context.platform.archiver, 'zipFile');

    await expect(createBackup(context)).rejects.toThrow(BackupTooLargeError);

    expect(zipFile).not.toHaveBeenCalled();
  });
});

describe('shareBackup', () => {
  it('records the time of a shared backup', async () => {
    const context = await createTestContext();
    const archive = await createBackup(context);

    await shareBackup(context, archive);

    expect(await getSettings(context.database)).toMatchObject({
      lastBackupAt: archive.createdAt,
    });
  });

  it('records nothing when the share sheet is cancelled', async () => {
    const context = await createTestContext();
    context.platform.fileDialogs.onShare = async () => 'cancelled';

    await shareBackup(context, await createBackup(context));

    expect((await getSettings(context.database)).lastBackupAt).toBeNull();
  });
});
