import type { Database } from './database.js';

interface PendingWrite {
  work(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Runs `work` atomically and resolves once it is on disk. */
export type GroupCommit = <Result>(work: () => Result) => Promise<Result>;

/** Writes that arrive in the same turn of the event loop share one commit, and so one flush to disk. */
export function createGroupCommit(database: Database): GroupCommit {
  const pendingWrites: PendingWrite[] = [];

  /** Each write has its own savepoint. Returns the function that settles its promise after the commit. */
  function runWrite({ work, resolve, reject }: PendingWrite): () => void {
    try {
      const result = database.transaction(work);
      return () => resolve(result);
    } catch (error) {
      // SQLITE_FULL rolls back the outer transaction, and with it every pending write.
      if (!database.connection.inTransaction) throw error;
      return () => reject(error);
    }
  }

  function commitPendingWrites(): void {
    const writes = pendingWrites.splice(0);
    try {
      database.transaction(() => writes.map(runWrite)).forEach((settle) => settle());
    } catch (error) {
      writes.forEach(({ reject }) => reject(error));
    }
  }

  return <Result>(work: () => Result) =>
    new Promise<Result>((resolve, reject) => {
      pendingWrites.push({ work, resolve, reject });
      if (pendingWrites.length === 1) setImmediate(commitPendingWrites);
    });
}
