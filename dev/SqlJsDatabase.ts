import type { Database } from 'sql.js';

import type { SqlDatabase, SqlRow, SqlStatement } from '../src/platform/database/SqlDatabase';
import { StorageFullError } from '../src/platform/files/StorageFullError';

/** SQLite compiled to WebAssembly, in memory. The preview and the tests use it for op-sqlite. */
export class SqlJsDatabase implements SqlDatabase {
  /** While true, every transaction runs its statements and then fails instead of committing. */
  isDiskFull = false;
  /** While true, every query fails. */
  isUnreadable = false;
  /** A query whose SQL contains this text never returns. */
  stalledSqlText: string | null = null;
  /** Replaces the result of `PRAGMA user_version`, and leaves the stored version unchanged. */
  reportedVersion: number | null = null;

  /** `onCommit` receives the database file after each transaction, and is awaited. */
  constructor(
    private readonly database: Database,
    private readonly onCommit?: (databaseFile: Uint8Array) => void | Promise<void>,
  ) {
    this.enableForeignKeys();
  }

  async queryRows({ sql, parameters = [] }: SqlStatement): Promise<SqlRow[]> {
    if (this.isUnreadable) {
      throw new Error('disk I/O error');
    }
    if (this.stalledSqlText !== null && sql.includes(this.stalledSqlText)) {
      return new Promise(() => undefined);
    }
    if (sql === 'PRAGMA user_version' && this.reportedVersion !== null) {
      return [{ user_version: this.reportedVersion }];
    }
    const statement = this.database.prepare(sql, [...parameters]);
    try {
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async runTransaction(statements: readonly SqlStatement[]): Promise<void> {
    this.database.run('BEGIN');
    try {
      for (const { sql, parameters = [] } of statements) {
        this.database.run(sql, [...parameters]);
      }
      if (this.isDiskFull) {
        throw new StorageFullError('database or disk is full');
      }
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
    await this.onCommit?.(this.exportFile());
  }

  private exportFile(): Uint8Array {
    const databaseFile = this.database.export();
    // export() reopens the connection, which resets every pragma.
    this.enableForeignKeys();
    return databaseFile;
  }

  private enableForeignKeys(): void {
    this.database.run('PRAGMA foreign_keys = ON');
  }
}
