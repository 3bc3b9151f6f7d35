import {
  BackupRemoteError,
  type BackupRemote,
  type RemoteBackup,
} from '../../src/platform/backupRemote';
import type { Clock } from '../../src/platform/device';
import type { SecureStorage } from '../../src/platform/security';

export interface FakeBackupRemote extends BackupRemote {
  isOffline: boolean;
  isFull: boolean;
}

/** Keeps files in memory. Linking succeeds without a browser. */
export function createFakeBackupRemote(
  secureStorage: SecureStorage,
  clock: Clock,
): FakeBackupRemote {
  const files: { backup: RemoteBackup; bytes: Uint8Array }[] = [];

  function assertOnline(): void {
    if (remote.isOffline) {
      throw new BackupRemoteError('offline', 'isOffline is true');
    }
  }

  async function assertAuthorized(): Promise<void> {
    assertOnline();
    if (!(await secureStorage.getSecret('dropboxToken'))) {
      throw new BackupRemoteError('unauthorized', 'dropboxToken is missing');
    }
  }

  const remote: FakeBackupRemote = {
    isOffline: false,
    isFull: false,
    async linkAccount() {
      assertOnline();
      await secureStorage.setSecret('dropboxToken', 'fake-token');
      return 'linked';
    },
    unlinkAccount: () => secureStorage.removeSecret('dropboxToken'),
    async uploadBackup(name, bytes) {
      await assertAuthorized();
      if (remote.isFull) {
        throw new BackupRemoteError('insufficientSpace', 'isFull is true');
      }
      const backup = {
        path: `/${files.length}/${name}`,
        name,
        sizeBytes: bytes.length,
        modifiedAt: clock.getNow().toISOString(),
      };
      files.unshift({ backup, bytes });
    },
    async listBackups() {
      await assertAuthorized();
      return files.map(file => file.backup);
    },
    async downloadBackup(path) {
      await assertAuthorized();
      const file = files.find(({ backup }) => backup.path === path);
      if (!file) {
        throw new BackupRemoteError('notFound', `no file at "${path}"`);
      }
      return file.bytes;
    },
  };
  return remote;
}
