import {
  BACKUP_ARRAY_NAMES,
  listKeyRanges,
  selectBackupJson,
} from '../../database/backupRows';
import { BACKUP_FORMAT_VERSION, type BackupHeader } from '../../domain/backup';
import type { ProgressListener, Timestamp } from '../../domain/types';
import { BATCH_SIZE, yieldToEventLoop } from '../batches';
import type { ServiceContext } from '../types';
import { assertBackupSize } from './errors';
import { createProgressCounter } from './progress';

/**
 * Appends the ledger to `jsonPath` in batches. The file is consistent only if
 * no transaction commits meanwhile, which the caller must ensure.
 */
export async function writeBackupJson(
  { database, platform }: ServiceContext,
  jsonPath: string,
  createdAt: Timestamp,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem, device } = platform;
  const header: BackupHeader = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    appVersion: device.appVersion,
  };
  const keyRanges = await Promise.all(
    BACKUP_ARRAY_NAMES.map(name => listKeyRanges(database, name, BATCH_SIZE)),
  );
  const addProgress = createProgressCounter(
    keyRanges.flat().length,
    onProgress,
  );

  // The header's closing brace is omitted, because the arrays follow.
  await fileSystem.writeText(jsonPath, JSON.stringify(header).slice(0, -1));
  for (const [index, arrayName] of BACKUP_ARRAY_NAMES.entries()) {
    await fileSystem.appendText(jsonPath, `,\n"${arrayName}":[`);
    let separator = '\n';
    for (const keyRange of keyRanges[index]) {
      const json = await selectBackupJson(database, arrayName, keyRange);
      if (json !== null) {
        await fileSystem.appendText(jsonPath, separator + json);
        separator = ',\n';
      }
      addProgress(1);
      await yieldToEventLoop();
    }
    await fileSystem.appendText(jsonPath, ']');
  }
  await fileSystem.appendText(jsonPath, '}\n');
  assertBackupSize(await fileSystem.getFileSize(jsonPath));
}
