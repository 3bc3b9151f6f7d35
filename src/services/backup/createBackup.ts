import { lightFormat } from 'date-fns/lightFormat';
import { updateSettings } from '../../database/settings';
import { BACKUP_JSON_NAME } from '../../domain/backup';
import type { ProgressListener, Timestamp } from '../../domain/types';
import type { ShareResult } from '../../platform/files';
import { createExportPath, runInTemporaryDirectory } from '../exportFiles';
import type { ServiceContext } from '../types';
import { writeBackupJson } from './writeBackupJson';

interface BackupArchive {
  path: string;
  fileName: string;
  createdAt: Timestamp;
}

/** Zips the file that `writeJson` writes, and resolves with its result. */
export function writeBackupArchive<Result>(
  { platform }: ServiceContext,
  archivePath: string,
  writeJson: (jsonPath: string) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(platform.fileSystem, async directory => {
    const jsonPath = `${directory}/${BACKUP_JSON_NAME}`;
    const result = await writeJson(jsonPath);
    await platform.archiver.zipFile(jsonPath, archivePath);
    return result;
  });
}

/** Writes a consistent backup of every book to the cache directory. */
export async function createBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<BackupArchive> {
  const { database, platform } = context;
  const now = platform.clock.getNow();
  const createdAt = now.toISOString();
  const fileName = `backup-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.zip`;
  const path = await createExportPath(platform.fileSystem, fileName);
  await writeBackupArchive(context, path, jsonPath =>
    database.runWithWritesBlocked(() =>
      writeBackupJson(context, jsonPath, createdAt, onProgress),
    ),
  );
  return { path, fileName, createdAt };
}

/** Opens the share sheet, and records the backup unless it is cancelled. */
export async function shareBackup(
  { database, platform }: ServiceContext,
  { path, createdAt }: BackupArchive,
): Promise<ShareResult> {
  const result = await platform.fileDialogs.shareFile(path, 'application/zip');
  if (result === 'shared') {
    await updateSettings(database, { lastBackupAt: createdAt });
  }
  return result;
}
