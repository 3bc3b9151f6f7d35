import { createFixtureContext } from '../../test/backupFiles';
import { getLedgerFingerprint } from './ledgerChanges';
import { updateSettings } from './settings';

describe('getLedgerFingerprint', () => {
  it.each([
    "UPDATE entry SET updated_at = '2026-10-19T18:00:00.001Z' WHERE id = 1",
    'DELETE FROM entry WHERE id = 2',
    'DELETE FROM entry_tag WHERE entry_id = 3',
    "UPDATE tag SET name = 'meals' WHERE name = 'food'",
    "UPDATE book SET color = '#000000'",
    'UPDATE budget SET limit_minor = 1',
    'UPDATE recurring_rule SET is_paused = 0',
  ])('changes after %s', async sql => {
    const { connection, database } = await createFixtureContext();
    const initialFingerprint = await getLedgerFingerprint(database);

    await connection.execute(sql);

    expect(await getLedgerFingerprint(database)).not.toBe(initialFingerprint);
  });

  it('ignores settings', async () => {
    const { database } = await createFixtureContext();
    const initialFingerprint = await getLedgerFingerprint(database);

    await updateSettings(database, { failedAttempts: 1 });

    expect(await getLedgerFingerprint(database)).toBe(initialFingerprint);
  });
});
