import { expect, test } from 'vitest';

import { createTestStorage } from '../../test/support/createTestStorage';
import { storeVectorProject } from '../../test/support/storedVectorProject';
import { NewerDatabaseError, SCHEMA_VERSION } from './migrations';
import { PROJECT_TABLES } from './projectTables';

test('reopening a current database keeps its projects', async () => {
  const { storage, reopenStorage } = await createTestStorage();
  await storeVectorProject(storage, { name: 'Plate' });

  const { projects } = await reopenStorage();

  expect(await projects.listProjects()).toMatchObject([{ name: 'Plate' }]);
});

test('a database from a newer release is refused', async () => {
  const { database, reopenStorage } = await createTestStorage();
  await database.runTransaction([{ sql: `PRAGMA user_version = ${SCHEMA_VERSION + 1}` }]);

  await expect(reopenStorage()).rejects.toThrow(NewerDatabaseError);
});

test('PROJECT_TABLES lists every table that belongs to a project', async () => {
  const { database } = await createTestStorage();

  const rows = await database.queryRows({
    sql: "SELECT name FROM sqlite_master WHERE name = 'projects' OR sql LIKE '%REFERENCES projects%'",
  });

  expect(PROJECT_TABLES.map(({ name }) => name).sort()).toEqual(
    rows.map(({ name }) => name).sort(),
  );
});
