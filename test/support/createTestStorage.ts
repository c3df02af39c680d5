import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { MemoryFileStore } from '../../dev/MemoryFileStore';
import { SqlJsDatabase } from '../../dev/SqlJsDatabase';
import { openStorage } from '../../src/storage/Storage';

/** Opens the real storage over an empty in-memory database and data directory. */
export async function createTestStorage() {
  const { Database } = await initSqlJs();
  const database = new SqlJsDatabase(new Database());
  const files = new MemoryFileStore();
  const reopenStorage = () =>
    openStorage({ openDatabase: async () => database, files, createUuid: randomUUID });
  return { storage: await reopenStorage(), database, files, reopenStorage };
}
