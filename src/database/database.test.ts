import {
  createTestContext,
  createTestDatabase,
} from '../../test/createTestContext';
import { failStatements } from '../../test/failStatements';
import { yieldToEventLoop } from '../services/batches';
import { getSettings, updateSettings, writeSettings } from './settings';

const getFailedAttempts = async database =>
  (await getSettings(database)).failedAttempts;

async function writeThenThrow(transaction) {
  await writeSettings(transaction, { failedAttempts: 1 });
  await yieldToEventLoop();
  throw new Error('task failed');
}

describe('runTransaction', () => {
  it('rolls back when the task rejects', async () => {
    const database = await createTestDatabase();

    await expect(database.runTransaction(writeThenThrow)).rejects.toThrow(
      'task failed',
    );

    expect(await getFailedAttempts(database)).toBe(0);
  });

  it('rolls back when COMMIT fails', async () => {
    const { database, connection } = await createTestContext();
    failStatements(connection, /^COMMIT/);

    await expect(
      updateSettings(database, { failedAttempts: 1 }),
    ).rejects.toThrow();

    expect(await getFailedAttempts(database)).toBe(0);
  });

  it('runs the next transaction after a failed one', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([
      database.runTransaction(writeThenThrow),
      updateSettings(database, { failedAttempts: 2 }),
    ]);

    expect(await getFailedAttempts(database)).toBe(2);
  });

  it('hides uncommitted rows from a concurrent read', async () => {
    const database = await createTestDatabase();
    let concurrentRead;

    const write = database.runTransaction(async transaction => {
      await writeSettings(transaction, { failedAttempts: 1 });
      concurrentRead = getFailedAttempts(database);
      await writeThenThrow(transaction);
    });

    await expect(write).rejects.toThrow();
    expect(await concurrentRead).toBe(0);
  });
});

describe('runWithWritesBlocked', () => {
  it('serves reads while a write waits', async () => {
    const database = await createTestDatabase();

    const blockedRead = database.runWithWritesBlocked(async () => {
      await yieldToEventLoop();
      return getFailedAttempts(database);
    });
    await updateSettings(database, { failedAttempts: 1 });

    expect(await blockedRead).toBe(0);
  });
});

describe('commit listeners', () => {
  it('run once per commit', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.addCommitListener(listener);

    await updateSettings(database, { failedAttempts: 1 });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('do not run after a rollback', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.addCommitListener(listener);

    await expect(database.runTransaction(writeThenThrow)).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
  });

  it('cannot fail the write', async () => {
    const database = await createTestDatabase();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    database.addCommitListener(() => {
      throw new Error('listener failed');
    });

    await updateSettings(database, { failedAttempts: 1 });

    expect(await getFailedAttempts(database)).toBe(1);
    consoleError.mockRestore();
  });
});
