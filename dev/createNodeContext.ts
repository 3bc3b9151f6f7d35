import initSqlJs from 'sql.js';
import { openDatabase } from '../src/database/openDatabase';
import type { DeviceLocale } from '../src/platform/device';
import type { ServiceContext } from '../src/services/types';
import { createFakePlatform, type FakePlatform } from './fakes/platform';
import { createSqlJsConnection, type SqlJsConnection } from './fakes/sql';
import { zipWithZlib } from './fakes/zipWithZlib';

export interface NodeContext extends ServiceContext {
  platform: FakePlatform;
  connection: SqlJsConnection;
}

interface NodeContextOptions {
  locale?: DeviceLocale;
  now?: Date;
}

const US_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  countryCode: 'US',
  currencyCodes: ['USD'],
};

/** Creates a fake platform and a migrated in-memory database with no books. */
export async function createNodeContext({
  locale = US_LOCALE,
  now = new Date(),
}: NodeContextOptions = {}): Promise<NodeContext> {
  const connection = createSqlJsConnection(await initSqlJs());
  const platform = createFakePlatform({
    sqlConnection: connection,
    locale,
    now,
  });
  platform.archiver.zipFile = (sourcePath, archivePath) =>
    zipWithZlib(platform.fileSystem, sourcePath, archivePath);
  const database = await openDatabase(connection, platform.clock);
  return { connection, platform, database };
}
