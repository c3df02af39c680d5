import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test, vi } from 'vitest';

import { MAX_ARCHIVE_BYTE_COUNT, MAX_ENTRY_BYTE_COUNT } from '../../src/engine/protocol/archiveApi';
import { StorageFullError } from '../../src/platform/files/StorageFullError';
import { BackupError, type BackupProblem } from '../../src/storage/backup/BackupError';
import {
  createBackup,
  createTestPhone,
  readPhoneContent,
  replaceBackupText,
  restoreBytes,
  rezipBackup,
  storeMultiViewProject,
  storeParametricProject,
  type TestPhone,
} from '../support/backupFixtures';
import { storeVectorProject } from '../support/storedVectorProject';

/** The unpacked size lies this many bytes before the name in a central directory header. */
const SIZE_TO_NAME_BYTE_COUNT = 22;

let backup: Buffer;
let photoName: string;

beforeAll(async () => {
  const phone = await createTestPhone();
  await storeVectorProject(phone.storage);
  await storeParametricProject(phone.storage);
  await storeMultiViewProject(phone.storage);
  backup = (await createBackup(phone)).bytes;
  [photoName] = phone.files.listPaths().filter((path) => path.endsWith('.photo'));
});

async function expectEmptyPhone(phone: TestPhone) {
  const { rows, files } = await readPhoneContent(phone);
  expect([...rows.flat(), ...files]).toEqual([]);
}

async function expectRefusal(bytes: Uint8Array, problem: BackupProblem) {
  const phone = await createTestPhone();
  await expect(restoreBytes(phone, bytes)).rejects.toMatchObject({ problem });
  await expectEmptyPhone(phone);
}

/** Restore may accept harmless damage. Then every project must open, and no other path may exist. */
async function expectRefusalOrReadableProjects(bytes: Uint8Array) {
  const phone = await createTestPhone();
  const { projects, meshes, parametricModels } = phone.storage;
  const outcome = await restoreBytes(phone, bytes).catch((error: unknown) => error);
  if (outcome instanceof Error) {
    expect(outcome).toBeInstanceOf(BackupError);
    await expectEmptyPhone(phone);
    return;
  }
  for (const { id, type } of await projects.listProjects()) {
    expect(type).not.toBe('damaged');
    await (type === 'parametric' ? parametricModels : meshes).getDesign(id);
  }
  expect(
    phone.files.listPaths().filter((path) => !/^projects\/[\w-]+\/[\w.-]+$/.test(path)),
  ).toEqual([]);
}

function declarePhotoByteCount(bytes: Uint8Array, byteCount: number): Buffer {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(byteCount, copy.lastIndexOf(photoName) - SIZE_TO_NAME_BYTE_COUNT);
  return copy;
}

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a text file', strToU8('solid cube'.repeat(20))],
  ['another ZIP archive', zipSync({ 'part.dxf': strToU8('0') })],
])('%s is not a backup', (_, bytes) => expectRefusal(bytes, 'notABackup'));

test('a truncated backup is damaged', () => expectRefusal(backup.subarray(0, -40), 'damaged'));

test('a changed byte in a photo is detected', () => {
  const bytes = Buffer.from(backup);
  bytes[bytes.indexOf(photoName) + photoName.length] ^= 1;

  return expectRefusal(bytes, 'damaged');
});

test('a backup that lacks one of its photos is damaged', () =>
  expectRefusal(
    rezipBackup(backup, (entries) =>
      Object.fromEntries(Object.entries(entries).filter(([name]) => name !== photoName)),
    ),
    'damaged',
  ));

test('a backup of a later schema version is refused', () =>
  expectRefusal(
    replaceBackupText(backup, /"schemaVersion":\d+/, '"schemaVersion":999'),
    'newerVersion',
  ));

test.each([
  ['an unknown table', '"rows":{', '"rows":{"entitlement":[],'],
  ['a missing table', '"meshes":[],', ''],
  ['an unknown column', '"kerf_mm":', '"extra":1,"kerf_mm":'],
  ['a value of another type', /"path_index":0/, '"path_index":"first"'],
  ['a repeated primary key', '"path_index":1', '"path_index":0'],
  ['a row of another project', /"project_id":"[\w-]+"/, '"project_id":"other"'],
  ['invalid path data', /"svg_path_data":"M/, '"svg_path_data":"?'],
  ['an unknown preset', '"preset":"spur_gear"', '"preset":"screw"'],
  ['a name of 81 characters', '"name":"Plate"', `"name":"${'a'.repeat(81)}"`],
  ['a record path outside its project', /"path":"[^"]+"/, '"path":"photo-cad.sqlite"'],
  ['a record path with a parent directory', /"path":"(projects\/[\w-]+)\//, '"path":"$1/../'],
  ['a file name with a parent directory', '"fileNames":["', '"fileNames":["../'],
  ['a project id with a parent directory', '"projectIds":["', '"projectIds":["../'],
])('a backup with %s is damaged', (_, pattern, replacement) =>
  expectRefusal(replaceBackupText(backup, pattern, replacement), 'damaged'),
);

test('entries outside the backup’s directory are ignored', async () => {
  const phone = await createTestPhone();
  const bytes = rezipBackup(backup, (entries) => ({ ...entries, '../stray.txt': strToU8('x') }));

  await restoreBytes(phone, bytes);

  expect(phone.files.listPaths().join()).not.toContain('stray');
});

test('a picked file past the size limit is refused without being copied', async () => {
  const phone = await createTestPhone();
  const writeFile = vi.spyOn(phone.files, 'writeFile');

  const restore = restoreBytes(phone, backup, { byteCount: MAX_ARCHIVE_BYTE_COUNT + 1 });

  await expect(restore).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(writeFile).not.toHaveBeenCalled();
});

test('a file of unstated size past the limit is refused without being read', async () => {
  const phone = await createTestPhone();
  vi.spyOn(phone.files, 'getByteCount').mockResolvedValue(MAX_ARCHIVE_BYTE_COUNT + 1);
  const readFileRange = vi.spyOn(phone.files, 'readFileRange');

  const restore = restoreBytes(phone, backup, { byteCount: null });

  await expect(restore).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(readFileRange).not.toHaveBeenCalled();
});

test('an entry that declares more than the size limit is refused', () =>
  expectRefusal(declarePhotoByteCount(backup, MAX_ENTRY_BYTE_COUNT + 1), 'tooLarge'));

test('an entry that unpacks to more than it declares is damaged', () => {
  const bytes = rezipBackup(backup, (entries) => ({
    ...entries,
    [photoName]: new Uint8Array(2e6),
  }));

  return expectRefusal(declarePhotoByteCount(bytes, 100), 'damaged');
});

test('a disk that fills during the restore leaves nothing behind', async () => {
  const phone = await createTestPhone();
  const onProgress = () => void (phone.files.isDiskFull = true);

  await expect(restoreBytes(phone, backup, { onProgress })).rejects.toThrow(StorageFullError);

  await expectEmptyPhone(phone);
});

test('a failed transaction leaves nothing behind', async () => {
  const phone = await createTestPhone();
  vi.spyOn(phone.database, 'runTransaction').mockRejectedValue(new StorageFullError('Disk full'));

  await expect(restoreBytes(phone, backup)).rejects.toThrow(StorageFullError);

  await expectEmptyPhone(phone);
});

test('a cancelled restore leaves nothing behind', async () => {
  const phone = await createTestPhone();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreBytes(phone, backup, options)).rejects.toMatchObject({ code: 'cancelled' });

  await expectEmptyPhone(phone);
});

test('random changes to the archive’s bytes give a refusal or readable projects', async () => {
  const compressedBackup = rezipBackup(backup, (entries) => entries);
  // Small distances favour the central directory, which is at the end.
  const change = fc.record({ distance: fc.nat(2 ** 14), value: fc.nat(255) });
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(change, { minLength: 1, maxLength: 3 }),
      (isCompressed, changes) => {
        const bytes = Buffer.from(isCompressed ? compressedBackup : backup);
        for (const { distance, value } of changes) {
          bytes[bytes.length - 1 - (distance % bytes.length)] = value;
        }
        return expectRefusalOrReadableProjects(bytes);
      },
    ),
    { numRuns: 100 },
  );
});

test('a random value for any field gives a refusal or readable projects', async () => {
  const text = Object.values(unzipSync(backup))
    .map((content) => strFromU8(content))
    .join();
  const fieldNames = new Set([...text.matchAll(/"(\w+)":/g)].map((match) => match[1]));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldNames), fc.json({ maxDepth: 1 }), (name, json) => {
      const pattern = new RegExp(`"${name}":("(\\\\.|[^"\\\\])*"|[\\w.-]+|\\[\\])`);
      const replacement = `"${name}":${json}`.replaceAll('$', '$$$$');
      return expectRefusalOrReadableProjects(replaceBackupText(backup, pattern, replacement));
    }),
    { numRuns: 100 },
  );
});
