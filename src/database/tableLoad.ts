import type { SqlValue } from '../platform/sql';
import type { Transaction } from './database';

/** The inserts into one table. */
export interface TableLoad {
  rowCount: number;
  /**
   * Runs one statement, which holds at most 32,766 values. `endIndex` is
   * exclusive.
   */
  insertRows(
    transaction: Transaction,
    startIndex: number,
    endIndex: number,
  ): Promise<unknown>;
}

/** Binds each value, which SQLite inserts twice as fast as `json_each` rows. */
export function createTableLoad<Row>(
  table: string,
  rows: Row[],
  gettersByColumn: Record<string, (row: Row, index: number) => SqlValue>,
): TableLoad {
  const columnsSql = Object.keys(gettersByColumn).join();
  const getters = Object.values(gettersByColumn);
  const rowSql = `(${getters.map(() => '?').join()})`;
  return {
    rowCount: rows.length,
    insertRows(transaction, startIndex, endIndex) {
      const batch = rows.slice(startIndex, endIndex);
      return transaction.execute(
        `INSERT INTO ${table} (${columnsSql})
         VALUES ${batch.map(() => rowSql).join()}`,
        batch.flatMap((row, offset) =>
          getters.map(getValue => getValue(row, startIndex + offset)),
        ),
      );
    },
  };
}
