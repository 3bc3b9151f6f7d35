import type { Entry } from '../domain/types';
import type { SqlReader } from './database';
import { ENTRY_COLUMN_SQL, parseEntryRow, type EntryRow } from './entryRows';

export async function findEntry(
  reader: SqlReader,
  entryId: string,
): Promise<Entry | undefined> {
  const [row] = await reader.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMN_SQL} FROM entry WHERE uuid = ?`,
    [entryId],
  );
  return row && parseEntryRow(row);
}
