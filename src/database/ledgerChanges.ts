import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Timestamp } from '../domain/types';
import { selectBackupJson, type KeyRange } from './backupRows';
import type { SqlReader } from './database';

const ALL_KEYS: KeyRange = [1, Number.MAX_SAFE_INTEGER];
const FINGERPRINT_LENGTH = 16;

/** Returns a number that grows with every write on this connection. */
export async function getWriteCount(reader: SqlReader): Promise<number> {
  const [{ writeCount }] = await reader.selectRows<{ writeCount: number }>(
    'SELECT total_changes() AS writeCount',
  );
  return writeCount;
}

/**
 * Returns hexadecimal digits that change with the content of a backup. The two
 * large tables contribute checksums; every edit of an entry sets `updated_at`.
 */
export async function getLedgerFingerprint(reader: SqlReader): Promise<string> {
  const parts = await Promise.all([
    selectBackupJson(reader, 'books', ALL_KEYS),
    selectBackupJson(reader, 'tags', ALL_KEYS),
    selectBackupJson(reader, 'budgets', ALL_KEYS),
    selectBackupJson(reader, 'recurringRules', ALL_KEYS),
    // The modulus keeps each sum exact in a double.
    reader.selectRows(
      `SELECT count(*) AS entryCount,
         total(amount_minor % 1000000007) AS amountChecksum,
         total(unixepoch(updated_at, 'subsec') * 1000 % 1000000007)
           AS timeChecksum
       FROM entry`,
    ),
    reader.selectRows('SELECT total(tag_id) AS tagChecksum FROM entry_tag'),
  ]);
  const hash = sha256(utf8ToBytes(JSON.stringify(parts)));
  return bytesToHex(hash).slice(0, FINGERPRINT_LENGTH);
}

export async function countEntriesCreatedAfter(
  reader: SqlReader,
  timestamp: Timestamp,
): Promise<number> {
  const [{ entryCount }] = await reader.selectRows<{ entryCount: number }>(
    'SELECT count(*) AS entryCount FROM entry WHERE created_at > ?',
    [timestamp],
  );
  return entryCount;
}
