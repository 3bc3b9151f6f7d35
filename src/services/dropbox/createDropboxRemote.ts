import type { BackupRemote, RemoteBackup } from '../../platform/backupRemote';
import {
  downloadFile,
  listFiles,
  revokeTokens,
  uploadFile,
  type FileMetadata,
} from './api';
import { requestAuthorization } from './authorization';
import type { DropboxOptions } from './options';
import { redeemGrant, removeTokens } from './tokens';

function toRemoteBackup(file: FileMetadata): RemoteBackup {
  return {
    path: `/${file.name}`,
    name: file.name,
    sizeBytes: file.size,
    modifiedAt: new Date(file.server_modified).toISOString(),
  };
}

function compareNewestFirst(first: RemoteBackup, second: RemoteBackup): number {
  return Date.parse(second.modifiedAt) - Date.parse(first.modifiedAt);
}

export function createDropboxRemote(options: DropboxOptions): BackupRemote {
  return {
    async linkAccount() {
      const grant = await requestAuthorization(options);
      if (grant === null) {
        return 'cancelled';
      }
      await redeemGrant(options, grant);
      return 'linked';
    },

    async unlinkAccount() {
      // Revoking is best effort: disconnecting must work offline too.
      await revokeTokens(options).catch(() => undefined);
      await removeTokens(options);
    },

    uploadBackup: (fileName, bytes, onProgress) =>
      uploadFile(options, `/${fileName}`, bytes, onProgress),

    async listBackups() {
      const files = await listFiles(options);
      return files
        .filter(file => /\.zip$/i.test(file.name))
        .map(toRemoteBackup)
        .sort(compareNewestFirst);
    },

    downloadBackup: (path, onProgress) =>
      downloadFile(options, path, onProgress),
  };
}
