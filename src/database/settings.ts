import type { Settings } from '../domain/types';
import type { Database, SqlReader, Transaction } from './database';

const DEFAULT_SETTINGS: Settings = {
  currentBookId: null,
  widgetBookId: null,
  showWidgetAmounts: false,
  lockEnabled: false,
  biometricEnabled: false,
  failedAttempts: 0,
  lockoutUntil: null,
  lastBackupAt: null,
  lastDropboxBackupAt: null,
  dropboxLinked: false,
  dailyBackupEnabled: true,
};

export async function getSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.selectRows<{ name: string; jsonValue: string }>(
    'SELECT name, json_value AS jsonValue FROM setting',
  );
  const storedPairs = rows.map(row => [row.name, JSON.parse(row.jsonValue)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedPairs) };
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.execute(
      'INSERT OR REPLACE INTO setting (name, json_value) VALUES (?, ?)',
      [name, JSON.stringify(value)],
    );
  }
}

export function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction(transaction =>
    writeSettings(transaction, changes),
  );
}
