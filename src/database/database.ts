import type { Timestamp } from '../domain/types';
import type { Clock, Unsubscribe } from '../platform/device';
import { logError } from '../platform/logError';
import type { SqlConnection, SqlValue } from '../platform/sql';
import { createTaskQueue } from './taskQueue';

export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** The start time of the transaction. */
  timestamp: Timestamp;
  execute(sql: string, parameters?: SqlValue[]): Promise<unknown>;
}

export interface Database extends SqlReader {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must
   * use only its argument: a call on the database waits for the transaction.
   */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Delays transactions, but not reads, until `task` settles. */
  runWithWritesBlocked<Result>(task: () => Promise<Result>): Promise<Result>;
  addCommitListener(listener: () => unknown): Unsubscribe;
}

export function createDatabase(
  connection: SqlConnection,
  clock: Clock,
): Database {
  const enqueueWrite = createTaskQueue();
  const enqueueOnConnection = createTaskQueue();
  const commitListeners = new Set<() => unknown>();

  function execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  async function runAtomically<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const timestamp = clock.getNow().toISOString();
    await execute('BEGIN IMMEDIATE');
    try {
      const result = await task({ timestamp, execute, selectRows: execute });
      await execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a
      // full disk. The original error is the one to report.
      await execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  async function notifyListener(listener: () => unknown): Promise<void> {
    try {
      await listener();
    } catch (error) {
      logError('Commit listener', error);
    }
  }

  return {
    selectRows: (sql, parameters) =>
      enqueueOnConnection(() => execute(sql, parameters)),

    async runTransaction(task) {
      const result = await enqueueWrite(() =>
        enqueueOnConnection(() => runAtomically(task)),
      );
      commitListeners.forEach(notifyListener);
      return result;
    },

    runWithWritesBlocked: enqueueWrite,

    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },
  };
}
