import { updateSettings } from '../../database/settings';
import type { BackupFile } from '../../domain/backup';
import type { ProgressListener } from '../../domain/types';
import {
  BackupRemoteError,
  type BackupRemote,
  type RemoteBackup,
} from '../../platform/backupRemote';
import { discardPath, runInTemporaryDirectory } from '../exportFiles';
import type { ServiceContext } from '../types';
import { createBackup } from './createBackup';
import { assertBackupSize } from './errors';
import { scaleProgress } from './progress';
import { readBackup } from './readBackup';

/** Runs `request`, and marks the account as unlinked if it is refused. */
async function callRemote<Result>(
  { database, platform }: ServiceContext,
  request: (remote: BackupRemote) => Promise<Result>,
): Promise<Result> {
  if (!platform.backupRemote) {
    throw new Error('platform.backupRemote is null in this build');
  }
  try {
    return await request(platform.backupRemote);
  } catch (error) {
    if (error instanceof BackupRemoteError && error.code === 'unauthorized') {
      await updateSettings(database, { dropboxLinked: false });
    }
    throw error;
  }
}

export async function linkRemote(context: ServiceContext): Promise<void> {
  const result = await callRemote(context, remote => remote.linkAccount());
  if (result === 'linked') {
    await updateSettings(context.database, { dropboxLinked: true });
  }
}

export async function unlinkRemote(context: ServiceContext): Promise<void> {
  await callRemote(context, remote => remote.unlinkAccount());
  await updateSettings(context.database, {
    dropboxLinked: false,
    lastDropboxBackupAt: null,
  });
}

export function listRemoteBackups(
  context: ServiceContext,
): Promise<RemoteBackup[]> {
  return callRemote(context, remote => remote.listBackups());
}

export async function saveRemoteBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem } = context.platform;
  const { path, fileName, createdAt } = await createBackup(
    context,
    scaleProgress(onProgress, 0, 0.5),
  );
  const bytes = await fileSystem.readBytes(path);
  await discardPath(fileSystem, path);
  await callRemote(context, remote =>
    remote.uploadBackup(fileName, bytes, scaleProgress(onProgress, 0.5, 1)),
  );
  await updateSettings(context.database, {
    lastBackupAt: createdAt,
    lastDropboxBackupAt: createdAt,
  });
}

export async function readRemoteBackup(
  context: ServiceContext,
  { path, sizeBytes }: RemoteBackup,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const { fileSystem } = context.platform;
  assertBackupSize(sizeBytes);
  const bytes = await callRemote(context, remote =>
    remote.downloadBackup(path, scaleProgress(onProgress, 0, 0.5)),
  );
  return runInTemporaryDirectory(fileSystem, async directory => {
    const archivePath = `${directory}/download.zip`;
    await fileSystem.writeBytes(archivePath, bytes);
    return readBackup(context, archivePath, scaleProgress(onProgress, 0.5, 1));
  });
}
