import type { BackupRemote } from './backupRemote';
import type { Clock, Device, FlagStorage, Lifecycle, Links } from './device';
import type { Archiver, FileDialogs, FileSystem } from './files';
import type {
  AppSwitcherCover,
  Authenticator,
  SecureStorage,
} from './security';
import type { SqlConnection } from './sql';
import type { WidgetHost } from './widget';

/** Everything that the app needs from a phone. */
export interface AppPlatform {
  openSqlConnection(): Promise<SqlConnection>;
  device: Device;
  clock: Clock;
  lifecycle: Lifecycle;
  links: Links;
  flags: FlagStorage;
  fileSystem: FileSystem;
  archiver: Archiver;
  fileDialogs: FileDialogs;
  secureStorage: SecureStorage;
  authenticator: Authenticator;
  appSwitcherCover: AppSwitcherCover;
  widget: WidgetHost;
  /** Null in a build without a Dropbox app key. */
  backupRemote: BackupRemote | null;
}
