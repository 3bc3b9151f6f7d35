import { buildEntry } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { saveEntry } from '../../database/entries';
import {
  listAutomaticBackups,
  removePartialBackups,
} from './automaticBackupFiles';
import {
  createDailyBackupIfDue,
  runWithAutomaticBackup,
} from './automaticBackups';
import { AutomaticBackupError } from './errors';

const DAY_MS = 86_400_000;

let context;

beforeEach(async () => {
  context = await createTestContext({ entries: [buildEntry()] });
});

function addEntry() {
  return saveEntry(context.database, buildEntry());
}

async function addEntryAfterBackup(repeatCount = 1) {
  for (let count = 0; count < repeatCount; count++) {
    await runWithAutomaticBackup(context, 'csvImport', addEntry);
  }
}

async function addEntryDaily(dayCount) {
  for (let count = 0; count < dayCount; count++) {
    await createDailyBackupIfDue(context);
    await addEntry();
    context.platform.clock.advanceTime(DAY_MS);
  }
}

/** Each backup has one more entry than the last, so its count identifies it. */
async function listEntryCounts() {
  const backups = await listAutomaticBackups(context.platform.fileSystem);
  return backups.map(backup => backup.entryCount);
}

describe('runWithAutomaticBackup', () => {
  it('backs up before the action', async () => {
    await addEntryAfterBackup();

    expect(
      await listAutomaticBackups(context.platform.fileSystem),
    ).toMatchObject([{ reason: 'csvImport', entryCount: 1 }]);
  });

  it('resolves with the result of the action', async () => {
    expect(
      await runWithAutomaticBackup(context, 'tagMerge', async () => 42),
    ).toBe(42);
  });

  it('does not run the action when the backup fails', async () => {
    context.platform.archiver.zipFile = () =>
      Promise.reject(new Error('ENOSPC'));
    const action = jest.fn();

    await expect(
      runWithAutomaticBackup(context, 'bookDelete', action),
    ).rejects.toThrow(AutomaticBackupError);

    expect(action).not.toHaveBeenCalled();
  });

  it('keeps the last 5 backups', async () => {
    await addEntryAfterBackup(7);

    expect(await listEntryCounts()).toEqual([7, 6, 5, 4, 3]);
  });

  it('keeps the last backup when the clock was set back', async () => {
    await addEntryAfterBackup(5);
    context.platform.clock.setNow(new Date('2020-01-01T00:00:00'));

    await addEntryAfterBackup();

    expect(await listEntryCounts()).toEqual([6, 5, 4, 3, 2]);
  });

  it('leaves the backups as they were when the action fails', async () => {
    await addEntryAfterBackup(5);
    const error = new Error('SQLITE_FULL');

    await expect(
      runWithAutomaticBackup(context, 'tagDelete', () => Promise.reject(error)),
    ).rejects.toBe(error);

    expect(await listEntryCounts()).toEqual([5, 4, 3, 2, 1]);
  });

  it('prunes no daily backup', async () => {
    await addEntryDaily(1);

    await addEntryAfterBackup(6);

    expect(await listEntryCounts()).toEqual([7, 6, 5, 4, 3, 1]);
  });
});

describe('createDailyBackupIfDue', () => {
  it('writes one backup a day', async () => {
    await createDailyBackupIfDue(context);
    await addEntry();

    await createDailyBackupIfDue(context);

    expect(await listEntryCounts()).toEqual([1]);
  });

  it('skips a day without changes', async () => {
    await createDailyBackupIfDue(context);
    context.platform.clock.advanceTime(DAY_MS);

    await createDailyBackupIfDue(context);

    expect(await listEntryCounts()).toEqual([1]);
  });

  it('skips a ledger without entries', async () => {
    context = await createTestContext();

    await createDailyBackupIfDue(context);

    expect(await listEntryCounts()).toEqual([]);
  });

  it('keeps the last 7 daily backups, and those before an action', async () => {
    await addEntryAfterBackup();

    await addEntryDaily(8);

    expect(await listEntryCounts()).toEqual([9, 8, 7, 6, 5, 4, 3, 1]);
  });

  it('continues after the clock was set back', async () => {
    await addEntryDaily(7);
    context.platform.clock.setNow(new Date('2020-01-01T12:00:00'));

    await addEntryDaily(1);

    expect(await listEntryCounts()).toEqual([8, 7, 6, 5, 4, 3, 2]);
  });

  it('lets a save finish midway, and abandons the backup', async () => {
    const { fileSystem } = context.platform;
    const { appendText } = fileSystem;
    jest
      .spyOn(fileSystem, 'appendText')
      .mockImplementationOnce(async (path, text) => {
        await addEntry();
        await appendText(path, text);
      });

    await createDailyBackupIfDue(context);

    expect(await listEntryCounts()).toEqual([]);
  });
});

describe('a half-written backup', () => {
  /** Starts a backup whose zip call writes two bytes and never returns. */
  function interruptBackup() {
    const { archiver, fileSystem } = context.platform;
    return new Promise(resolve => {
      archiver.zipFile = async (_, archivePath) => {
        await fileSystem.writeText(archivePath, 'PK');
        resolve(archivePath);
        await new Promise(() => undefined);
      };
      createDailyBackupIfDue(context);
    });
  }

  it('is not listed', async () => {
    await interruptBackup();

    expect(await listEntryCounts()).toEqual([]);
  });

  it('is the only file that removePartialBackups removes', async () => {
    const { fileSystem } = context.platform;
    await addEntryAfterBackup();
    const partialPath = await interruptBackup();

    await removePartialBackups(fileSystem);

    await expect(fileSystem.readBytes(partialPath)).rejects.toThrow('ENOENT');
    expect(await listEntryCounts()).toEqual([1]);
  });
});
