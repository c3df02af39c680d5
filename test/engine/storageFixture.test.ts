import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';
import { describe, expect, test } from 'vitest';

import { MemoryFileStore } from '../../dev/MemoryFileStore';
import { SqlJsDatabase } from '../../dev/SqlJsDatabase';
import { computeBounds } from '../../src/core/geometry/bounds';
import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import { openStorage } from '../../src/storage/Storage';
import { createTestStorage } from '../support/createTestStorage';

/** One data directory for each schema version, written by scripts/writeStorageFixture.ts. */
const FIXTURES_DIRECTORY = 'test/fixtures/storage';

async function openFixture(directory: string) {
  const filePaths = readdirSync(path.join(directory, 'projects'), { recursive: true })
    .map((name) => path.posix.join('projects', ...String(name).split(path.sep)))
    .filter((filePath) => statSync(path.join(directory, filePath)).isFile());
  const files = new MemoryFileStore(
    filePaths.map((filePath) => [filePath, readFileSync(path.join(directory, filePath), 'base64')]),
  );
  const { Database } = await initSqlJs();
  const database = new SqlJsDatabase(new Database(readFileSync(`${directory}/photo-cad.sqlite`)));
  const storage = await openStorage({
    openDatabase: async () => database,
    files,
    createUuid: randomUUID,
  });
  await storage.writer.deleteOrphanFiles();
  const projects = await storage.projects.listProjects();
  const idsByName = Object.fromEntries(projects.map(({ name, id }) => [name, id]));
  return { storage, database, files, filePaths, projects, idsByName };
}

function listColumns(database: SqlDatabase) {
  return database.queryRows({
    sql: `SELECT tables.name AS table_name, columns.name, columns.type
      FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns ORDER BY 1, 2`,
  });
}

test('the current schema version has a fixture', () => {
  expect(readdirSync(FIXTURES_DIRECTORY)).toContain(`version-${SCHEMA_VERSION}`);
});

describe.each(readdirSync(FIXTURES_DIRECTORY))('the stored data of %s', async (name) => {
  const fixture = await openFixture(path.join(FIXTURES_DIRECTORY, name));
  const { storage, files, idsByName } = fixture;

  test('migrates to the columns of a fresh install', async () => {
    const { database } = await createTestStorage();

    expect(await listColumns(fixture.database)).toEqual(await listColumns(database));
  });

  test('lists every project with its type', () => {
    const types = fixture.projects.map(({ type }) => type);

    expect(types.sort()).toEqual(['mesh', 'mesh', 'parametric', 'vector']);
  });

  test('keeps every file through the clean-up at launch', () => {
    expect(files.listPaths()).toEqual(fixture.filePaths.sort());
  });

  test('keeps a vector outline', async () => {
    const { paths } = await storage.vectorDocuments.getDocument(idsByName.Plate);

    expect(paths.map(({ contour }) => Math.round(computeBounds([contour]).width))).toEqual([
      50, 10,
    ]);
  });

  test('keeps a photo with its calibration', async () => {
    const { photo, calibration } = await storage.sourceImages.getSourceImage(
      idsByName.Plate,
      'single',
    );

    expect(calibration).toMatchObject({ reference: { method: 'ruler', lengthMm: 100 } });
    expect(files.listPaths()).toContain(photo.path);
  });

  test('keeps the views of a mesh', async () => {
    const { views } = await storage.meshes.getDesign(idsByName.Block);

    expect(views).toMatchObject([{ label: 'front', quarterTurnCount: 1 }, { label: 'top' }]);
  });

  test('keeps an imported mesh', async () => {
    const { importedFile } = await storage.meshes.getDesign(idsByName.Housing);

    expect(importedFile).toMatchObject({ unit: 'in', isRepaired: true });
    expect(atob(await files.readFile(importedFile.path))).toMatch(/^solid/);
  });

  test('keeps a parametric design with its print settings', async () => {
    const id = idsByName['歯車 ⚙️'];

    expect((await storage.parametricModels.getDesign(id)).model.preset).toBe('spur_gear');
    expect((await storage.printEstimates.getSettings(id)).material).toBe('PLA');
  });

  test('keeps the export log', async () => {
    expect(await storage.exportLog.countAllExports()).toBe(1);
  });
});
