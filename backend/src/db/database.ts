import Sqlite from 'better-sqlite3';

/** A SQLite connection that prepares each SQL text once. Statements take named parameters (`:name`). */
export interface Database {
  get<Row>(sql: string, parameters?: object): Row | undefined;
  all<Row>(sql: string, parameters?: object): Row[];
  /** The first column of every row. */
  pluck<Value>(sql: string, parameters?: object): Value[];
  /** Returns the number of changed rows. */
  run(sql: string, parameters?: object): number;
  /** Runs `work` atomically. A nested call becomes a savepoint. Rolls back and throws if `work` returns a promise. */
  transaction<Result>(work: () => Result): Result;
  /** Runs `callback` once the outermost transaction commits, and never if it rolls back. */
  afterCommit(callback: () => void): void;
  connection: Sqlite.Database;
}

interface PreparedStatement {
  statement: Sqlite.Statement<[object], unknown[]>;
  columnNames: string[];
}

function prepareStatement(connection: Sqlite.Database, sql: string): PreparedStatement {
  const statement = connection.prepare<[object], unknown[]>(sql);
  return { statement, columnNames: statement.reader ? statement.columns().map(({ name }) => name) : [] };
}

// Mapping a raw row's `values` to `columnNames` here is faster than better-sqlite3's own object construction.
function createRowObject<Row>(columnNames: string[], values: unknown[]): Row {
  const row: Record<string, unknown> = {};
  columnNames.forEach((name, index) => (row[name] = values[index]));
  return row as Row;
}

function runSynchronously(work: () => unknown): unknown {
  const result = work();
  if (!(result instanceof Promise)) return result;
  // The TypeError reports the fault; an unhandled rejection of `result` would also end the process.
  result.catch(() => undefined);
  throw new TypeError('The work of a transaction returned a promise; it must be synchronous.');
}

export function openDatabase(path: string): Database {
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');

  const statements = new Map<string, PreparedStatement>();
  const runAtomically = connection.transaction(runSynchronously);
  const commitCallbacks: (() => void)[] = [];

  function getPrepared(sql: string): PreparedStatement {
    let prepared = statements.get(sql);
    if (!prepared) {
      prepared = prepareStatement(connection, sql);
      statements.set(sql, prepared);
    }
    return prepared;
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
    get<Row>(sql: string, parameters = {}) {
      const { statement, columnNames } = getPrepared(sql);
      const values = statement.raw().get(parameters);
      return values && createRowObject<Row>(columnNames, values);
    },
    all<Row>(sql: string, parameters = {}) {
      const { statement, columnNames } = getPrepared(sql);
      return statement
        .raw()
        .all(parameters)
        .map((values) => createRowObject<Row>(columnNames, values));
    },
    pluck: <Value>(sql: string, parameters = {}) => getPrepared(sql).statement.pluck().all(parameters) as Value[],
    run: (sql, parameters = {}) => getPrepared(sql).statement.run(parameters).changes,
    transaction: runTransaction,
    afterCommit(callback) {
      if (connection.inTransaction) commitCallbacks.push(callback);
      else callback();
    },
    connection,
  };
}
