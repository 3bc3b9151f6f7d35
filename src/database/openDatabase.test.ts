import initSqlJs from 'sql.js';
import { createFakeClock } from '../../dev/fakes/device';
import { createSqlJsConnection } from '../../dev/fakes/sql';
import { failStatements } from '../../test/failStatements';
import { listMonthEntries } from './entries';
import { MIGRATIONS } from './migrations';
import { DatabaseTooNewError, openDatabase } from './openDatabase';

const clock = createFakeClock(new Date());

async function createVersion1Connection() {
  const connection = createSqlJsConnection(await initSqlJs());
  for (const statement of [
    ...MIGRATIONS[0],
    "INSERT INTO book VALUES (1, 'book', 'Home', '#3DD6A3', 'USD', 0, '', '')",
    "INSERT INTO entry VALUES (1, 'entry', 1, 'expense', 1250, '2026-10-22', 'Tea', 'tea', '', '')",
    'PRAGMA user_version = 1',
  ]) {
    await connection.execute(statement);
  }
  return connection;
}

it('keeps the rows of an older schema', async () => {
  const connection = await createVersion1Connection();

  const database = await openDatabase(connection, clock);

  expect(await listMonthEntries(database, 'book', '2026-10')).toMatchObject([
    { amountMinor: 1250, note: 'Tea', isRecurring: false },
  ]);
});

it('turns foreign keys on', async () => {
  const connection = await createVersion1Connection();

  await openDatabase(connection, clock);

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

it('applies a migration again after it failed halfway', async () => {
  const connection = await createVersion1Connection();
  const removeFailure = failStatements(connection, /ALTER TABLE/);
  await expect(openDatabase(connection, clock)).rejects.toThrow();
  removeFailure();

  await openDatabase(connection, clock);

  expect(await connection.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('leaves a newer database untouched', async () => {
  const connection = await createVersion1Connection();
  await connection.execute('PRAGMA user_version = 999');
  const originalBytes = connection.exportFile();

  await expect(openDatabase(connection, clock)).rejects.toThrow(
    DatabaseTooNewError,
  );

  expect(connection.exportFile()).toEqual(originalBytes);
});
