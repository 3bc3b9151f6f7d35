import initSqlJs from 'sql.js';
import type { DeviceLocale } from '../../src/platform/device';
import type { SqlConnection } from '../../src/platform/sql';
import type { FileNode } from '../fakes/fileSystem';
import { createFakePlatform, type FakePlatform } from '../fakes/platform';
import { createSqlJsConnection, type SqlJsConnection } from '../fakes/sql';
import { downloadFile, openFileDialog } from './browserFiles';
import { PersistentMap } from './persistentMap';

const DATABASE_FILE_KEY = 'hashpenny.sqlite';

/** Browsers do not expose the region's currency. Other regions get USD. */
const CURRENCIES_BY_COUNTRY: Record<string, string> = {
  AT: 'EUR',
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  KR: 'KRW',
};

function getBrowserLocale(): DeviceLocale {
  // Chromium on Linux can report a POSIX modifier, as in "en-US@posix".
  const [languageTag] = navigator.language.split('@');
  const countryCode = languageTag.match(/-([A-Z]{2})\b/)?.[1] ?? '';
  return {
    languageTags: [languageTag],
    countryCode,
    currencyCodes: [CURRENCIES_BY_COUNTRY[countryCode] ?? 'USD'],
  };
}

/** Stores the database file before each COMMIT resolves. */
function persistCommits(
  connection: SqlJsConnection,
  storage: PersistentMap<Uint8Array>,
): SqlConnection {
  return {
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      if (sql === 'COMMIT') {
        await storage.set(DATABASE_FILE_KEY, connection.exportFile()).lastWrite;
      }
      return rows;
    },
  };
}

interface PreviewOptions {
  /** Each name has its own data in IndexedDB. */
  storageName: string;
  isDatabasePersistent: boolean;
  now: Date;
}

export async function createPreviewPlatform({
  storageName,
  isDatabasePersistent,
  now,
}: PreviewOptions): Promise<FakePlatform> {
  function loadMap<Value>(name: string): Promise<PersistentMap<Value>> {
    return new PersistentMap<Value>(
      `hashpenny-${storageName}-${name}`,
    ).loadValues();
  }
  const [sqlJs, databaseFiles, flags, secrets, files] = await Promise.all([
    initSqlJs({ locateFile: name => `/preview/${name}` }),
    loadMap<Uint8Array>('database'),
    loadMap<string>('flags'),
    loadMap<string>('secrets'),
    loadMap<FileNode>('files'),
  ]);
  const connection = createSqlJsConnection(
    sqlJs,
    databaseFiles.get(DATABASE_FILE_KEY),
  );
  const platform = createFakePlatform({
    sqlConnection: isDatabasePersistent
      ? persistCommits(connection, databaseFiles)
      : connection,
    locale: getBrowserLocale(),
    now,
    flags,
    secrets,
    files,
  });
  platform.fileDialogs.onPick = openFileDialog;
  platform.fileDialogs.onShare = downloadFile;
  return platform;
}
