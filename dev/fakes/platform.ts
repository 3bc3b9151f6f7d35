import type { DeviceLocale } from '../../src/platform/device';
import type { SqlConnection } from '../../src/platform/sql';
import type { AppPlatform } from '../../src/platform/types';
import { createFakeArchiver } from './archiver';
import { createFakeBackupRemote, type FakeBackupRemote } from './backupRemote';
import {
  createFakeClock,
  createFakeDevice,
  createFakeFlags,
  createFakeLifecycle,
  createFakeLinks,
  type FakeClock,
  type FakeDevice,
  type FakeLifecycle,
  type FakeLinks,
} from './device';
import { createFakeFileDialogs, type FakeFileDialogs } from './fileDialogs';
import { createFakeFileSystem, type FileNode } from './fileSystem';
import {
  createFakeAppSwitcherCover,
  createFakeAuthenticator,
  createFakeSecureStorage,
  type FakeAppSwitcherCover,
  type FakeAuthenticator,
} from './security';
import { createFakeWidgetHost, type FakeWidgetHost } from './widget';

export interface FakePlatform extends AppPlatform {
  device: FakeDevice;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  fileDialogs: FakeFileDialogs;
  authenticator: FakeAuthenticator;
  appSwitcherCover: FakeAppSwitcherCover;
  widget: FakeWidgetHost;
  backupRemote: FakeBackupRemote;
  /** Leaves the app, lets `durationMs` pass and returns to the app. */
  simulateBackground(durationMs: number): void;
}

export interface FakePlatformOptions {
  sqlConnection: SqlConnection;
  locale: DeviceLocale;
  now: Date;
  flags?: Map<string, string>;
  secrets?: Map<string, string>;
  files?: Map<string, FileNode>;
}

export function createFakePlatform({
  sqlConnection,
  locale,
  now,
  flags = new Map(),
  secrets = new Map(),
  files = new Map(),
}: FakePlatformOptions): FakePlatform {
  const clock = createFakeClock(now);
  const lifecycle = createFakeLifecycle();
  const fileSystem = createFakeFileSystem(files);
  const secureStorage = createFakeSecureStorage(secrets);
  return {
    openSqlConnection: async () => sqlConnection,
    device: createFakeDevice(locale),
    clock,
    lifecycle,
    links: createFakeLinks(),
    flags: createFakeFlags(flags),
    fileSystem,
    archiver: createFakeArchiver(fileSystem),
    fileDialogs: createFakeFileDialogs(fileSystem),
    secureStorage,
    authenticator: createFakeAuthenticator(),
    appSwitcherCover: createFakeAppSwitcherCover(),
    widget: createFakeWidgetHost(),
    backupRemote: createFakeBackupRemote(secureStorage, clock),
    simulateBackground(durationMs) {
      lifecycle.setState('background');
      clock.advanceTime(durationMs);
      lifecycle.setState('active');
    },
  };
}
