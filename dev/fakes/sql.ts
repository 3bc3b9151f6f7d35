import type { SqlJsStatic, Statement } from 'sql.js';
import type { SqlConnection, SqlRow } from '../../src/platform/sql';

export interface SqlJsConnection extends SqlConnection {
  /** Returns the database file. Throws inside a transaction. */
  exportFile(): Uint8Array;
  close(): void;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export function createSqlJsConnection(
  sqlJs: SqlJsStatic,
  fileBytes?: Uint8Array,
): SqlJsConnection {
  const database = new sqlJs.Database(fileBytes);

  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      try {
        if (statement.getSQL().trim() !== sql.trim()) {
          throw new Error(`sql must be a single statement, got: ${sql}`);
        }
        statement.bind(parameters);
        return readRows(statement);
      } finally {
        statement.free();
      }
    },

    exportFile() {
      // export() reopens the connection, which resets this PRAGMA.
      const [[foreignKeys]] = database.exec('PRAGMA foreign_keys')[0].values;
      const bytes = database.export();
      database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
      return bytes;
    },

    close: () => database.close(),
  };
}

function readRows(statement: Statement): SqlRow[] {
  const columnNames = statement.getColumnNames();
  const rows: SqlRow[] = [];
  while (statement.step()) {
    const row: Record<string, unknown> = {};
    statement.get().forEach((value, index) => {
      row[columnNames[index]] = value;
    });
    rows.push(row as SqlRow);
  }
  return rows;
}
