import type { Adapters, SqlConnection } from '@/adapters/adapters';

export type Reader = Pick<SqlConnection, 'selectRows'>;

export interface Transaction extends Omit<SqlConnection, 'close'> {
  /** The start of the transaction as an ISO timestamp in UTC. */
  timestamp: string;
  generateId: () => string;
  getRandomNumber: () => number;
}

/** Calls are queued. An operation must use the handle it receives: a nested call deadlocks. */
export interface Database {
  runQuery: <Result>(operation: (reader: Reader) => Promise<Result>) => Promise<Result>;
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Rewrites the file without the content of deleted rows. */
  compactFile: () => Promise<void>;
  close: () => Promise<void>;
}

type DatabaseDependencies = Pick<Adapters, 'generateId' | 'getCurrentTime' | 'getRandomNumber'>;

// The transaction helpers of expo-sqlite are not used: one interleaves overlapping calls and
// masks SQLITE_FULL, and the other opens a second connection with foreign keys off.
export function createDatabase(
  connection: SqlConnection,
  { generateId, getCurrentTime, getRandomNumber }: DatabaseDependencies,
): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function executeTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const timestamp = getCurrentTime().toISOString();
      const result = await operation({ ...connection, timestamp, generateId, getRandomNumber });
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite may have rolled back already, and ROLLBACK then fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    runQuery: (operation) => enqueueTask(() => operation(connection)),
    runTransaction: (operation) => enqueueTask(() => executeTransaction(operation)),
    compactFile: () =>
      enqueueTask(() => connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    close: () => enqueueTask(connection.close),
  };
}
