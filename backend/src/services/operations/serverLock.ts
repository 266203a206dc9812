import Sqlite from 'better-sqlite3';

const LOCK_TIMEOUT_MS = 1000;

/**
 * Throws if another server holds the lock of `databasePath`. The lock is SQLite's on a second file, so the operating
 * system releases it when the process ends, however it ends.
 */
export function acquireServerLock(databasePath: string): void {
  const connection = new Sqlite(`${databasePath}.lock`, { timeout: LOCK_TIMEOUT_MS });
  try {
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Error(`Another Linden server is running on "${databasePath}". Stop it first.`, { cause: error });
  }
  // The listener also keeps `connection` from being garbage-collected, which would release the lock.
  process.once('exit', () => connection.close());
}
