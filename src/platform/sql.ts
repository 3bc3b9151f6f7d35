export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs exactly one statement and resolves with its result rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}
