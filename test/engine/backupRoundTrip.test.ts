import { strToU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { CHUNK_BYTE_COUNT } from '../../src/engine/protocol/channel';
import { COPY_CHUNK_BYTE_COUNT } from '../../src/platform/files/appendStoredFile';
import { ROW_MIGRATIONS } from '../../src/storage/backup/backupFormat';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import {
  createBackup,
  createTestPhone,
  readPhoneContent,
  restoreBytes,
  rezipBackup,
  storeImportedMeshProject,
  storeMultiViewProject,
  storeParametricProject,
} from '../support/backupFixtures';
import { storeVectorProject } from '../support/storedVectorProject';

/** Spans several chunks of every kind, and needs base64 padding. */
const LARGE_CONTENT = Buffer.alloc(COPY_CHUNK_BYTE_COUNT + CHUNK_BYTE_COUNT + 1, 'facet 1');

async function createFilledPhone() {
  const phone = await createTestPhone();
  const vectorId = await storeVectorProject(phone.storage);
  await storeParametricProject(phone.storage);
  await storeMultiViewProject(phone.storage);
  await storeImportedMeshProject(phone.storage, Buffer.from('solid'));
  return { phone, vectorId };
}

async function restoreOnNewPhone(bytes: Uint8Array) {
  const phone = await createTestPhone();
  await restoreBytes(phone, bytes);
  return readPhoneContent(phone);
}

test('a round trip keeps every row and file of vector, mesh and parametric projects', async () => {
  const { phone } = await createFilledPhone();

  const { bytes } = await createBackup(phone);

  expect(await restoreOnNewPhone(bytes)).toEqual(await readPhoneContent(phone));
});

test.each([
  ['as saved', (bytes: Uint8Array) => bytes],
  ['compressed', (bytes: Uint8Array) => rezipBackup(bytes, (entries) => entries)],
])('a file of several chunks is restored exactly from a backup %s', async (_, convertBackup) => {
  const phone = await createTestPhone();
  await storeImportedMeshProject(phone.storage, LARGE_CONTENT);

  const { files } = await restoreOnNewPhone(convertBackup((await createBackup(phone)).bytes));

  expect(LARGE_CONTENT.equals(Buffer.from(files[0][1], 'base64'))).toBe(true);
});

test('a backup copies a large file in bounded chunks', async () => {
  const phone = await createTestPhone();
  await storeImportedMeshProject(phone.storage, LARGE_CONTENT);
  const appendFile = vi.spyOn(phone.files, 'appendFile');

  await createBackup(phone);

  const byteCounts = appendFile.mock.calls.map(([, data]) => Buffer.byteLength(data, 'base64'));
  expect(Math.max(...byteCounts)).toBe(COPY_CHUNK_BYTE_COUNT);
});

test('backing up leaves the phone as it was', async () => {
  const { phone } = await createFilledPhone();
  const expectedContent = await readPhoneContent(phone);

  await createBackup(phone);

  expect(await readPhoneContent(phone)).toEqual(expectedContent);
});

test('another ZIP reader finds each file of the project', async () => {
  const phone = await createTestPhone();
  await storeVectorProject(phone.storage);

  const entries = unzipSync((await createBackup(phone)).bytes);

  expect(Object.keys(entries)).toEqual(expect.arrayContaining(phone.files.listPaths()));
});

test.each([
  ['macOS', (name: string) => `Backup 2/${name}`],
  ['Windows', (name: string) => `Backup\\${name.replaceAll('/', '\\')}`],
])('a backup that was zipped again on %s restores exactly', async (_, renameEntry) => {
  const { phone } = await createFilledPhone();
  const bytes = rezipBackup((await createBackup(phone)).bytes, (entries) => ({
    '__MACOSX/Backup 2/._photo-cad-backup.json': strToU8('resource fork'),
    ...Object.fromEntries(Object.entries(entries).map(([name, data]) => [renameEntry(name), data])),
  }));

  expect(await restoreOnNewPhone(bytes)).toEqual(await readPhoneContent(phone));
});

test('projects that the phone already has are not added again', async () => {
  const { phone } = await createFilledPhone();

  const result = await restoreBytes(phone, (await createBackup(phone)).bytes);

  expect(result).toEqual({ restoredCount: 0, unchangedCount: 4 });
});

test('a project that changed after the backup stays, beside a renamed copy', async () => {
  const phone = await createTestPhone();
  const id = await storeVectorProject(phone.storage);
  const { bytes } = await createBackup(phone);
  await phone.storage.projects.renameProject(id, 'Edited');

  await restoreBytes(phone, bytes);

  expect(await phone.storage.projects.listProjects()).toMatchObject([
    { id, name: 'Edited' },
    { name: 'Plate (restored 1)' },
  ]);
});

test('a restored copy keeps its files when the original is deleted', async () => {
  const phone = await createTestPhone();
  const { projects, sourceImages } = phone.storage;
  const id = await storeVectorProject(phone.storage);
  const { bytes } = await createBackup(phone);
  await projects.renameProject(id, 'Edited');
  await restoreBytes(phone, bytes);

  await projects.deleteProject(id);

  const [copy] = await projects.listProjects();
  const { photo } = await sourceImages.getSourceImage(copy.id, 'single');
  expect(await phone.files.readFile(photo.path)).toBe(btoa('photo'));
});

test('a project whose photo is missing still makes the round trip', async () => {
  const { phone, vectorId } = await createFilledPhone();
  const { photo } = await phone.storage.sourceImages.getSourceImage(vectorId, 'single');
  await phone.files.deletePath(photo.path);

  const { bytes } = await createBackup(phone);

  expect(await restoreOnNewPhone(bytes)).toEqual(await readPhoneContent(phone));
});

test('a damaged project is left out, so that the others can be restored', async () => {
  const { phone } = await createFilledPhone();
  await phone.database.runTransaction([{ sql: "UPDATE vector_settings SET details_json = '{'" }]);

  const { bytes, damagedCount } = await createBackup(phone);

  const { restoredCount } = await restoreBytes(await createTestPhone(), bytes);
  expect({ damagedCount, restoredCount }).toEqual({ damagedCount: 1, restoredCount: 3 });
});

test('each migration of the database has one for the rows of older backups', () => {
  expect(ROW_MIGRATIONS).toHaveLength(SCHEMA_VERSION - 1);
});
