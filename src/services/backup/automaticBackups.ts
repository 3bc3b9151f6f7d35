import type { SqlReader } from '../../database/database';
import {
  getLedgerFingerprint,
  getWriteCount,
} from '../../database/ledgerChanges';
import { getLedgerCounts } from '../../database/ledgerCounts';
import { toLocalDate } from '../../domain/dates';
import type { ProgressListener } from '../../domain/types';
import type { FileSystem } from '../../platform/files';
import { logError } from '../../platform/logError';
import { discardPath } from '../exportFiles';
import type { ServiceContext } from '../types';
import {
  listAutomaticBackups,
  storeAutomaticBackup,
  type AutomaticBackup,
  type AutomaticBackupDetails,
  type AutomaticBackupReason,
} from './automaticBackupFiles';
import { writeBackupArchive } from './createBackup';
import { AutomaticBackupError } from './errors';
import { writeBackupJson } from './writeBackupJson';

/** Each group is pruned separately. */
export const RETAINED_BACKUP_COUNTS = { daily: 7, action: 5 };

type RetentionGroup = keyof typeof RETAINED_BACKUP_COUNTS;

/** Runs `readLedger` so that it resolves only with a consistent result. */
type RunIsolated = <Result>(
  readLedger: () => Promise<Result>,
) => Promise<Result>;

interface AutomaticBackupOptions {
  /** Receives the progress of the backup, not of the action. */
  onProgress?: ProgressListener;
  /** An automatic backup that this call must not prune. */
  retainedPath?: string;
}

class ConcurrentWriteError extends Error {}

/**
 * Backs up the ledger, then runs `action`, which must be atomic. Rejects with
 * `AutomaticBackupError`, without running `action`, when the backup fails.
 */
export async function runWithAutomaticBackup<Result>(
  context: ServiceContext,
  reason: Exclude<AutomaticBackupReason, 'daily'>,
  action: () => Promise<Result>,
  { onProgress, retainedPath }: AutomaticBackupOptions = {},
): Promise<Result> {
  const { fileSystem } = context.platform;
  const path = await createAutomaticBackup(
    context,
    reason,
    context.database.runWithWritesBlocked,
    onProgress,
  ).catch(error => {
    throw new AutomaticBackupError(error);
  });
  try {
    const result = await action();
    await pruneBackups(fileSystem, 'action', retainedPath).catch(error =>
      logError('pruneBackups', error),
    );
    return result;
  } catch (error) {
    // Otherwise each retry would add a copy that displaces an older backup.
    await discardPath(fileSystem, path);
    throw error;
  }
}

/**
 * Writes today's backup if one is due. It blocks no write: a write during it
 * abandons the backup, and the caller tries again later.
 */
export async function createDailyBackupIfDue(
  context: ServiceContext,
): Promise<void> {
  if (!(await isDailyBackupDue(context))) {
    return;
  }
  try {
    await createAutomaticBackup(context, 'daily', readLedger =>
      runUnlessWritten(context.database, readLedger),
    );
    await pruneBackups(context.platform.fileSystem, 'daily');
  } catch (error) {
    if (!(error instanceof ConcurrentWriteError)) {
      throw error;
    }
  }
}

async function isDailyBackupDue({
  database,
  platform,
}: ServiceContext): Promise<boolean> {
  const [latestBackup] = await listGroup(platform.fileSystem, 'daily');
  const today = toLocalDate(platform.clock.getNow());
  if (latestBackup && toLocalDate(new Date(latestBackup.createdAt)) === today) {
    return false;
  }
  const { entryCount } = await getLedgerCounts(database);
  return (
    entryCount > 0 &&
    latestBackup?.fingerprint !== (await getLedgerFingerprint(database))
  );
}

async function runUnlessWritten<Result>(
  reader: SqlReader,
  readLedger: () => Promise<Result>,
): Promise<Result> {
  const initialWriteCount = await getWriteCount(reader);
  const result = await readLedger();
  if ((await getWriteCount(reader)) !== initialWriteCount) {
    throw new ConcurrentWriteError('A transaction ran during readLedger');
  }
  return result;
}

function createAutomaticBackup(
  context: ServiceContext,
  reason: AutomaticBackupReason,
  runIsolated: RunIsolated,
  onProgress?: ProgressListener,
): Promise<string> {
  const { database, platform } = context;
  async function writeJson(jsonPath: string): Promise<AutomaticBackupDetails> {
    const createdAt = platform.clock.getNow().toISOString();
    await writeBackupJson(context, jsonPath, createdAt, onProgress);
    const { entryCount } = await getLedgerCounts(database);
    const fingerprint = await getLedgerFingerprint(database);
    return { reason, createdAt, entryCount, fingerprint };
  }
  return storeAutomaticBackup(platform.fileSystem, archivePath =>
    writeBackupArchive(context, archivePath, jsonPath =>
      runIsolated(() => writeJson(jsonPath)),
    ),
  );
}

async function listGroup(
  fileSystem: FileSystem,
  group: RetentionGroup,
): Promise<AutomaticBackup[]> {
  const backups = await listAutomaticBackups(fileSystem);
  return backups.filter(
    ({ reason }) => (reason === 'daily' ? 'daily' : 'action') === group,
  );
}

async function pruneBackups(
  fileSystem: FileSystem,
  group: RetentionGroup,
  retainedPath?: string,
): Promise<void> {
  const backups = await listGroup(fileSystem, group);
  for (const { path } of backups.slice(RETAINED_BACKUP_COUNTS[group])) {
    if (path !== retainedPath) {
      await fileSystem.removePath(path);
    }
  }
}
