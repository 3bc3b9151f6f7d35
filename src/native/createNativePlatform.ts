import { randomBytes } from '@noble/hashes/utils.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { BackupRemote } from '../platform/backupRemote';
import type { AppPlatform } from '../platform/types';
import { createDropboxRemote } from '../services/dropbox/createDropboxRemote';
import { DROPBOX_ENDPOINTS } from '../services/dropbox/options';
import { appSwitcherCover } from './appSwitcherCover';
import { archiver } from './archiver';
import { getAuthenticator } from './authenticator';
import { getDropboxAppKey } from './buildSettings';
import { clock } from './clock';
import { device, lifecycle, links } from './device';
import { createFileDialogs } from './fileDialogs';
import { fileSystem } from './fileSystem';
import { secureStorage } from './secureStorage';
import { openSqlConnection } from './sql';
import { widget } from './widget';

function createBackupRemote(): BackupRemote | null {
  const appKey = getDropboxAppKey();
  if (appKey === null) {
    return null;
  }
  return createDropboxRemote({
    appKey,
    endpoints: DROPBOX_ENDPOINTS,
    secureStorage,
    links,
    lifecycle,
    getRandomBytes: randomBytes,
  });
}

export function createNativePlatform(): AppPlatform {
  return {
    openSqlConnection,
    device,
    clock,
    lifecycle,
    links,
    flags: createAsyncStorage('flags'),
    fileSystem,
    archiver,
    fileDialogs: createFileDialogs(lifecycle),
    secureStorage,
    authenticator: getAuthenticator(),
    appSwitcherCover,
    widget,
    backupRemote: createBackupRemote(),
  };
}
