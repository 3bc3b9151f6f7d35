import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlRow } from '../platform/sql';

const DATABASE_FILE_NAME = 'hashpenny.sqlite';

/** The library throws on a second `open`, and the app can mount again. */
let sharedConnection: NitroSQLiteConnection | undefined;

export async function openSqlConnection(): Promise<SqlConnection> {
  sharedConnection ??= open({ name: DATABASE_FILE_NAME });
  const connection = sharedConnection;
  return {
    async execute(sql, parameters) {
      const result = await connection.executeAsync<SqlRow>(sql, parameters);
      return result.rows._array;
    },
  };
}
