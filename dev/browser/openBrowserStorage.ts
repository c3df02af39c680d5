import { createStore, del, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import type { Base64 } from '../../src/core/base64';
import { MemoryFileStore } from '../MemoryFileStore';
import { SqlJsDatabase } from '../SqlJsDatabase';
import { SQL_JS_WASM_URL } from './wasmUrls';

const DATABASE_KEY = 'database';

interface BrowserStorage {
  readonly database: SqlJsDatabase;
  readonly files: MemoryFileStore;
}

/** Loads the database and the files from IndexedDB, and writes every change back to it. */
export async function openBrowserStorage(): Promise<BrowserStorage> {
  const databaseStore = createStore('photo-cad-database', 'database');
  const fileStore = createStore('photo-cad-files', 'files');
  const [sqlJs, databaseFile, storedFiles] = await Promise.all([
    initSqlJs({ locateFile: () => SQL_JS_WASM_URL }),
    get<Uint8Array>(DATABASE_KEY, databaseStore),
    entries<string, Base64>(fileStore),
  ]);

  return {
    database: new SqlJsDatabase(new sqlJs.Database(databaseFile), (committedFile) =>
      set(DATABASE_KEY, committedFile, databaseStore),
    ),
    files: new MemoryFileStore(storedFiles, (path, data) =>
      data === null ? del(path, fileStore) : set(path, data, fileStore),
    ),
  };
}
