import fs from 'node:fs';
import { generateLedger } from '../../../dev/data/generatedLedger';
import {
  buildBackupJson,
  createFixtureContext,
  dumpTables,
  exportJson,
  readBackupBytes,
  restoreJson,
} from '../../../test/backupFiles';
import { buildEntry, TEST_BOOK, TEST_TODAY } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { listMonthEntries } from '../../database/entries';
import { getSettings, updateSettings } from '../../database/settings';
import { BATCH_SIZE } from '../batches';
import { listAutomaticBackups } from './automaticBackupFiles';
import { runWithAutomaticBackup } from './automaticBackups';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const expectedJson = buildBackupJson({
  createdAt: expect.any(String),
  appVersion: expect.any(String),
});

describe('the ledger', () => {
  it('gets every row and link of the format 1 fixture', async () => {
    const context = await createTestContext();
    const bytes = Uint8Array.from(
      fs.readFileSync('test/fixtures/backup-format-1.zip'),
    );

    await restoreBackup(context, await readBackupBytes(context, bytes));

    expect(await exportJson(context)).toEqual(expectedJson);
  });

  it('has no duplicates after the same file is restored twice', async () => {
    const context = await createFixtureContext();

    await restoreJson(context, buildBackupJson());

    expect(await exportJson(context)).toEqual(expectedJson);
  });

  it('takes the order of tags from links that are not adjacent', async () => {
    const context = await createTestContext();
    const entryTags = [
      { entryId: 'entry-lunch', tagId: 'tag-unused' },
      { entryId: 'entry-salary', tagId: 'tag-salary' },
      { entryId: 'entry-lunch', tagId: 'tag-food' },
    ];

    await restoreJson(context, buildBackupJson({ entryTags }));

    expect(
      await listMonthEntries(context.database, 'book-home', '2026-10'),
    ).toMatchObject([
      { tagNames: ['unused', 'food'] },
      { tagNames: ['salary'] },
    ]);
  });

  it('is complete when it spans several batches', async () => {
    const source = await createTestContext(
      generateLedger(BATCH_SIZE + 1, TEST_TODAY),
    );
    const target = await createTestContext();

    await restoreJson(target, await exportJson(source));

    expect(await dumpTables(target.database)).toEqual({
      ...(await dumpTables(source.database)),
      setting: expect.any(Array),
    });
  });

  it('keeps its tables, constraints and indexes', async () => {
    const context = await createTestContext();
    const schemaSql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const expectedSchema = await context.database.selectRows(schemaSql);

    await restoreJson(context, buildBackupJson());

    expect(await context.database.selectRows(schemaSql)).toEqual(
      expectedSchema,
    );
  });

  it('is unchanged after a failure at any statement', async () => {
    const backup = buildBackupJson();
    const trial = await createTestContext();
    const trialExecute = jest.spyOn(trial.connection, 'execute');
    await restoreBackup(trial, backup);
    const statementCount = trialExecute.mock.calls.length;
    expect(trialExecute).toHaveBeenLastCalledWith('COMMIT', undefined);

    const context = await createTestContext({
      entries: [buildEntry({ tagNames: ['rent'] })],
    });
    const expectedTables = await dumpTables(context.database);
    const { execute } = context.connection;
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let statementIndex = 0;
      context.connection.execute = (sql, parameters) =>
        statementIndex++ === failingIndex
          ? Promise.reject(new Error('SQLITE_IOERR'))
          : execute(sql, parameters);

      await expect(restoreBackup(context, backup)).rejects.toThrow(
        'SQLITE_IOERR',
      );

      expect(await dumpTables(context.database)).toEqual(expectedTables);
    }
  });
});

describe('settings', () => {
  it('keep the lock and Dropbox state', async () => {
    const context = await createTestContext();
    const settings = {
      lockEnabled: true,
      biometricEnabled: true,
      dropboxLinked: true,
    };
    await updateSettings(context.database, settings);

    await restoreBackup(context, buildBackupJson());

    expect(await getSettings(context.database)).toMatchObject(settings);
  });

  it('keep the ids of books that the backup has', async () => {
    const context = await createFixtureContext();
    const settings = { currentBookId: 'book-seoul', widgetBookId: 'book-home' };
    await updateSettings(context.database, settings);

    await restoreBackup(context, buildBackupJson());

    expect(await getSettings(context.database)).toMatchObject(settings);
  });

  it('lose the ids of books that the backup lacks', async () => {
    const context = await createTestContext();
    await updateSettings(context.database, {
      currentBookId: TEST_BOOK.id,
      widgetBookId: TEST_BOOK.id,
    });

    await restoreBackup(context, buildBackupJson());

    expect(await getSettings(context.database)).toMatchObject({
      currentBookId: 'book-home',
      widgetBookId: null,
    });
  });
});

describe('the automatic backup before a restore', () => {
  it('holds the replaced ledger', async () => {
    const entry = buildEntry();
    const context = await createTestContext({ entries: [entry] });

    await restoreBackup(context, buildBackupJson());

    const [{ path }] = await listAutomaticBackups(context.platform.fileSystem);
    expect(await readBackup(context, path)).toMatchObject({
      books: [TEST_BOOK],
      entries: [{ id: entry.id }],
    });
  });

  it('does not prune the oldest backup when that one is restored', async () => {
    const context = await createTestContext();
    const { fileSystem } = context.platform;
    for (let count = 0; count < 5; count++) {
      await runWithAutomaticBackup(context, 'tagDelete', async () => undefined);
    }
    const oldestBackup = (await listAutomaticBackups(fileSystem)).at(-1);
    const sourcePath = oldestBackup.path;

    await restoreBackup(context, await readBackup(context, sourcePath), {
      sourcePath,
    });

    expect(await listAutomaticBackups(fileSystem)).toContainEqual(oldestBackup);
  });
});

it('reports progress that rises to 1', async () => {
  const fractions = [];

  await restoreBackup(await createTestContext(), buildBackupJson(), {
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});
