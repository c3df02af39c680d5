// Usage: tsx scripts/writeStorageFixture.ts   Run it once for each released schema version.
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { MemoryFileStore } from '../dev/MemoryFileStore';
import { SqlJsDatabase } from '../dev/SqlJsDatabase';
import { SCHEMA_VERSION } from '../src/storage/migrations';
import { openStorage } from '../src/storage/Storage';
import {
  storeImportedMeshProject,
  storeMultiViewProject,
  storeParametricProject,
} from '../test/support/backupFixtures';
import { createCubeTriangles, formatAsciiStl } from '../test/support/meshFixtures';
import { storeVectorProject } from '../test/support/storedVectorProject';

const OUTPUT_DIRECTORY = `test/fixtures/storage/version-${SCHEMA_VERSION}`;

function writeFixtureFile(relativePath: string, content: Uint8Array): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

async function writeStorageFixture(): Promise<void> {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  // Small pages keep the file small.
  sqlite.run('PRAGMA page_size = 512');
  const files = new MemoryFileStore();
  const openDatabase = async (): Promise<SqlJsDatabase> => new SqlJsDatabase(sqlite);
  const storage = await openStorage({ openDatabase, files, createUuid: randomUUID });

  const plateId = await storeVectorProject(storage);
  await storeMultiViewProject(storage);
  await storeImportedMeshProject(storage, Buffer.from(formatAsciiStl(createCubeTriangles(1))));
  await storeParametricProject(storage);
  await storage.exportLog.recordExport(plateId, 'dxf');

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  writeFixtureFile('photo-cad.sqlite', sqlite.export());
  for (const filePath of files.listPaths()) {
    writeFixtureFile(filePath, Buffer.from(await files.readFile(filePath), 'base64'));
  }
}

void writeStorageFixture();
