import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlRow } from '../platform/sql';

const DATABASE_FILE_NAME = 'hashpenny.sqlite';

/** The library throws on a second `open`, and the app can mount again. */
let sharedConnection: NitroSQLiteConnection | undefined;

function openConnection(): NitroSQLiteConnection {
  try {
    // The native connection outlives a JavaScript reload and blocks `open`.
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // No connection was open.
  }
  return open({ name: DATABASE_FILE_NAME });
}

export async function openSqlConnection(): Promise<SqlConnection> {
  sharedConnection ??= openConnection();
  const connection = sharedConnection;
  return {
    async execute(sql, parameters) {
      const result = await connection.executeAsync<SqlRow>(sql, parameters);
      return result.rows._array;
    },
  };
}
