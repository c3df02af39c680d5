export type SqlValue = string | number | null;
export type SqlRow = Readonly<Record<string, SqlValue>>;

export interface SqlStatement {
  readonly sql: string;
  readonly parameters?: readonly SqlValue[];
}

/** One SQLite connection with foreign keys on. A full disk rejects with `StorageFullError`. */
export interface SqlDatabase {
  queryRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Commits all of `statements` or none. Transactions run in the order of the calls. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
}
