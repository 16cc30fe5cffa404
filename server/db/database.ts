import Sqlite from 'better-sqlite3';

const BUSY_TIMEOUT_MS = 5000;
const PAGE_CACHE_KIB = 32_000;
/** Four times SQLite's default: under load, a page that changes often is copied back once. */
const CHECKPOINT_PAGE_COUNT = 4000;

/** A connection that prepares each SQL text once. */
export type Database = {
  connection: Sqlite.Database;
  getRow: <Row>(sql: string, ...parameters: unknown[]) => Row | undefined;
  getRows: <Row>(sql: string, ...parameters: unknown[]) => Row[];
  /** The first column of the first row. */
  getValue: <Value>(sql: string, ...parameters: unknown[]) => Value;
  /** The first column of every row. */
  getValues: <Value>(sql: string, ...parameters: unknown[]) => Value[];
  /** Returns the number of changed rows. */
  execute: (sql: string, ...parameters: unknown[]) => number;
};

function wrapConnection(connection: Sqlite.Database): Database {
  const statements = new Map<string, Sqlite.Statement>();

  function getStatement<Result>(sql: string, isSingleColumn = false): Sqlite.Statement<unknown[], Result> {
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      if (isSingleColumn) statement.pluck();
      statements.set(sql, statement);
    }
    return statement as Sqlite.Statement<unknown[], Result>;
  }

  return {
    connection,
    getRow: <Row>(sql: string, ...parameters: unknown[]) => getStatement<Row>(sql).get(...parameters),
    getRows: <Row>(sql: string, ...parameters: unknown[]) => getStatement<Row>(sql).all(...parameters),
    getValue: <Value>(sql: string, ...parameters: unknown[]) => getStatement(sql, true).get(...parameters) as Value,
    getValues: <Value>(sql: string, ...parameters: unknown[]) => getStatement<Value>(sql, true).all(...parameters),
    execute: (sql, ...parameters) => getStatement(sql).run(...parameters).changes,
  };
}

/** Opens a connection without changing the file. */
export function connectDatabase(file: string, options: Sqlite.Options = {}): Database {
  return wrapConnection(new Sqlite(file, { timeout: BUSY_TIMEOUT_MS, ...options }));
}

export function configureDatabase({ connection }: Database): void {
  connection.pragma('journal_mode = WAL');
  // better-sqlite3 defaults to NORMAL in WAL mode, where a power cut can lose a confirmed commit.
  connection.pragma('synchronous = FULL');
  connection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  connection.pragma('foreign_keys = ON');
  connection.pragma('temp_store = MEMORY');
  // Overwrites erased personal data where that costs no extra I/O.
  connection.pragma('secure_delete = FAST');
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
}

/** `instanceof SqliteError` is unreliable across module registries, so this reads the code. */
export function hasErrorCode(error: unknown, codePrefixes: readonly string[]): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' && codePrefixes.some((prefix) => code.startsWith(prefix));
}
