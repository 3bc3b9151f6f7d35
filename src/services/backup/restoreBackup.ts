import { listBooks } from '../../database/books';
import type { Database, Transaction } from '../../database/database';
import {
  clearLedgerTables,
  createTableLoads,
} from '../../database/restoreRows';
import { getSettings, writeSettings } from '../../database/settings';
import type { BackupFile, BackupRows } from '../../domain/backup';
import { getCurrentBook } from '../../domain/books';
import type { ProgressListener } from '../../domain/types';
import { BATCH_SIZE, yieldToEventLoop } from '../batches';
import type { ServiceContext } from '../types';
import { runWithAutomaticBackup } from './automaticBackups';
import { createProgressCounter, scaleProgress } from './progress';

interface RestoreOptions {
  onProgress?: ProgressListener;
  /** The file that `backup` was read from. It is not pruned. */
  sourcePath?: string;
}

const AUTOMATIC_BACKUP_PROGRESS = 0.3;

/** Backs up the current ledger, then replaces it with `backup`. */
export function restoreBackup(
  context: ServiceContext,
  backup: BackupFile,
  { onProgress, sourcePath }: RestoreOptions = {},
): Promise<void> {
  return runWithAutomaticBackup(
    context,
    'restore',
    () =>
      replaceLedger(
        context.database,
        backup,
        scaleProgress(onProgress, AUTOMATIC_BACKUP_PROGRESS, 1),
      ),
    {
      onProgress: scaleProgress(onProgress, 0, AUTOMATIC_BACKUP_PROGRESS),
      retainedPath: sourcePath,
    },
  );
}

/** Replaces the ledger with the validated `rows` in one transaction. */
export function replaceLedger(
  database: Database,
  rows: BackupRows,
  onProgress?: ProgressListener,
): Promise<void> {
  const tableLoads = createTableLoads(rows);
  const addProgress = createProgressCounter(
    tableLoads.reduce((count, { rowCount }) => count + rowCount, 0),
    onProgress,
  );
  return database.runTransaction(async transaction => {
    await clearLedgerTables(transaction);
    for (const { rowCount, insertRows } of tableLoads) {
      for (let index = 0; index < rowCount; index += BATCH_SIZE) {
        const endIndex = Math.min(index + BATCH_SIZE, rowCount);
        await insertRows(transaction, index, endIndex);
        addProgress(endIndex - index);
        await yieldToEventLoop();
      }
    }
    await repairBookSettings(transaction);
  });
}

/** Changes only the settings that name a book which no longer exists. */
async function repairBookSettings(transaction: Transaction): Promise<void> {
  const books = await listBooks(transaction);
  const { currentBookId, widgetBookId } = await getSettings(transaction);
  await writeSettings(transaction, {
    currentBookId: getCurrentBook(books, currentBookId).id,
    widgetBookId: books.find(book => book.id === widgetBookId)?.id ?? null,
  });
}
