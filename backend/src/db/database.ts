import Sqlite from 'better-sqlite3';

/** A SQLite connection that prepares each SQL text once. Statements take named parameters (`:name`). */
export interface Database {
  get<Row>(sql: string, parameters?: object): Row | undefined;
  all<Row>(sql: string, parameters?: object): Row[];
  /** The first column of every row. */
  pluck<Value>(sql: string, parameters?: object): Value[];
  /** Returns the number of changed rows. */
  run(sql: string, parameters?: object): number;
  /** Runs `work` atomically. A nested call becomes a savepoint. */
  transaction<Result>(work: () => Result): Result;
  /** Runs `callback` once the outermost transaction commits, and never if it rolls back. */
  afterCommit(callback: () => void): void;
  connection: Sqlite.Database;
}

export function openDatabase(path: string): Database {
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');

  const statements = new Map<string, Sqlite.Statement<[object]>>();
  const runAtomically = connection.transaction((work: () => unknown) => work());
  const commitCallbacks: (() => void)[] = [];

  function getStatement(sql: string): Sqlite.Statement<[object]> {
    let statement = statements.get(sql);
    if (!statement) {
      // SQLite plans a statement again on every run if its LIMIT is a bare parameter; a unary plus prevents that.
      statement = connection.prepare<[object]>(sql.replaceAll('LIMIT :', 'LIMIT +:'));
      statements.set(sql, statement);
    }
    return statement;
  }

  function runTransaction<Result>(work: () => Result): Result {
    const callbackCount = commitCallbacks.length;
    let result: Result;
    try {
      result = runAtomically.immediate(work) as Result;
    } catch (error) {
      commitCallbacks.length = callbackCount;
      throw error;
    }
    if (!connection.inTransaction) commitCallbacks.splice(0).forEach((callback) => callback());
    return result;
  }

  return {
    get: <Row>(sql: string, parameters = {}) => getStatement(sql).get(parameters) as Row | undefined,
    all: <Row>(sql: string, parameters = {}) => getStatement(sql).all(parameters) as Row[],
    pluck: <Value>(sql: string, parameters = {}) => getStatement(sql).pluck().all(parameters) as Value[],
    run: (sql, parameters = {}) => getStatement(sql).run(parameters).changes,
    transaction: runTransaction,
    afterCommit(callback) {
      if (connection.inTransaction) commitCallbacks.push(callback);
      else callback();
    },
    connection,
  };
}
