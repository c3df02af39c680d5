import { open, type SQLiteError } from '@op-engineering/op-sqlite';

import { StorageFullError } from '../files/StorageFullError';
import type { SqlDatabase, SqlRow } from './SqlDatabase';

const DATABASE_FILE_NAME = 'photo-cad.sqlite';
const SQLITE_FULL = 13;

function rethrowSqliteError(error: SQLiteError): never {
  throw error.code === SQLITE_FULL ? new StorageFullError(error.message, { cause: error }) : error;
}

/** Opens the database in the directory `directoryUri`. op-sqlite creates both when missing. */
export async function openOpSqliteDatabase(directoryUri: string): Promise<SqlDatabase> {
  const location = decodeURIComponent(directoryUri.replace(/^file:\/\//, ''));
  const database = open({ name: DATABASE_FILE_NAME, location });
  await database.execute('PRAGMA foreign_keys = ON');

  return {
    async queryRows({ sql, parameters = [] }) {
      const { rows } = await database.execute(sql, [...parameters]).catch(rethrowSqliteError);
      return rows as SqlRow[];
    },
    async runTransaction(statements) {
      // executeBatch is one transaction, and rejects an empty list.
      if (statements.length > 0) {
        await database
          .executeBatch(
            statements.map(({ sql, parameters = [] }) =>
              parameters.length > 0 ? [sql, [...parameters]] : [sql],
            ),
          )
          .catch(rethrowSqliteError);
      }
    },
  };
}
