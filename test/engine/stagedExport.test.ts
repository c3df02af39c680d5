import { beforeEach, expect, test, vi } from 'vitest';

import { createNodeContext } from '../../scripts/engine/createNodeContext';
import { createModel } from '../../src/core/presets/parametricModel';
import { createExportHandlers } from '../../src/engine/formats/exportHandlers';
import { exportSolid } from '../../src/engine/formats/solid/exportSolid';
import { CHUNK_BYTE_COUNT, MAX_FRAME_LENGTH } from '../../src/engine/protocol/channel';
import { EngineError } from '../../src/engine/protocol/EngineError';
import { SolidResolver } from '../../src/engine/solids/SolidResolver';
import { stageExport } from '../../src/features/export/stagedExport';
import { StorageFullError } from '../../src/platform/files/StorageFullError';
import { createTestStorage } from '../support/createTestStorage';

/** Its file takes several chunks. */
const REQUEST = {
  source: { kind: 'preset', model: createModel('spur_gear', { teeth: 200 }) },
  projectName: 'Gear',
  formats: ['stl'],
  isZipPack: false,
  unit: 'mm',
} as const;
const context = createNodeContext();

async function createPhone() {
  const { storage, files, reopenStorage } = await createTestStorage();
  const handlers = createExportHandlers(new SolidResolver());
  const call = vi.fn(async (_, request) => handlers.readExportChunk(request, context));
  const services = { engine: { call }, files, writer: storage.writer };
  const exportFile = (callContext = context) => handlers.exportSolid(REQUEST, callContext);
  const stageFile = (file) => stageExport(services, file, {});
  return { files, reopenStorage, call, exportFile, stageFile };
}

let phone: Awaited<ReturnType<typeof createPhone>>;

beforeEach(async () => {
  phone = await createPhone();
});

test('the chunks join to the exported bytes', async () => {
  const { bytes } = await exportSolid(REQUEST, context);

  const { path } = await phone.stageFile(await phone.exportFile());

  expect(bytes.length).toBeGreaterThan(CHUNK_BYTE_COUNT);
  expect(Buffer.from(await phone.files.readFile(path), 'base64').equals(bytes)).toBe(true);
});

test('each chunk fits one frame', async () => {
  await phone.stageFile(await phone.exportFile());

  const lengths = phone.call.mock.settledResults.map(({ value }) => value.length);

  expect(Math.max(...lengths)).toBeLessThan(MAX_FRAME_LENGTH);
});

test('a disk that fills after the first chunk leaves no file', async () => {
  const appendFile = phone.files.appendFile.bind(phone.files);
  vi.spyOn(phone.files, 'appendFile')
    .mockImplementationOnce(appendFile)
    .mockRejectedValueOnce(new StorageFullError());

  await expect(phone.stageFile(await phone.exportFile())).rejects.toThrow(StorageFullError);

  expect(phone.files.listPaths()).toEqual([]);
});

test('an export replaces the staged one', async () => {
  await phone.stageFile(await phone.exportFile());

  const { path } = await phone.stageFile(await phone.exportFile());

  expect(phone.files.listPaths()).toEqual([path]);
});

test('the next launch deletes the staged export', async () => {
  await phone.stageFile(await phone.exportFile());

  await (await phone.reopenStorage()).writer.deleteOrphanFiles();

  expect(phone.files.listPaths()).toEqual([]);
});

test('the chunks of a replaced export are refused', async () => {
  const replacedFile = await phone.exportFile();
  await phone.exportFile();

  await expect(phone.stageFile(replacedFile)).rejects.toThrow('no content for exportId 1');
});

test('an export that is cancelled during its last format does not replace a later one', async () => {
  const laterFile = await phone.exportFile();
  const reportProgress = vi
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new EngineError('cancelled', 'Call 1 was cancelled'));

  await Promise.allSettled([phone.exportFile({ ...context, reportProgress })]);

  await expect(phone.stageFile(laterFile)).resolves.toMatchObject({ fileName: 'Gear.stl' });
});

test('the engine releases an export after its last chunk', async () => {
  const file = await phone.exportFile();
  await phone.stageFile(file);

  await expect(phone.stageFile(file)).rejects.toThrow('no content for exportId 1');
});
