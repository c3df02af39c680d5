import { readFileSync } from 'node:fs';

import { cleanup, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';

import { ENGINE_WORKER_PATH } from '../../scripts/engine/enginePaths';
import { startNodeWorker } from '../../scripts/engine/startNodeWorker';
import { EngineClient } from '../../src/engine/client/EngineClient';
import { importPhoto } from '../../src/features/capture/importPhoto';
import { useNewStlProject } from '../../src/features/capture/mesh/useNewStlProject';
import { deleteStagedExport, stageExport } from '../../src/features/export/stagedExport';
import { StorageFullError } from '../../src/platform/files/StorageFullError';
import { listFilePaths, readProjectRows } from '../../src/storage/projectRows';
import { openStorage } from '../../src/storage/Storage';
import {
  createBackup,
  createTestPhone,
  readPhoneContent,
  restoreBytes,
  storeMultiViewProject,
  storeParametricProject,
  type TestPhone,
} from '../support/backupFixtures';
import { createPickedFile } from '../support/createPickedFile';
import { createTestPlatform } from '../support/createTestPlatform';
import { createCubeTriangles, formatAsciiStl } from '../support/meshFixtures';
import { readPhoto } from '../support/readPhoto';
import { renderWithProviders } from '../support/renderWithProviders';
import { PLATE_DOCUMENT, storeVectorProject } from '../support/storedVectorProject';
import { FAULT_KINDS, injectFault, type Disk, type Fault } from './injectFault';

type Operation = (phone: TestPhone) => Promise<unknown>;

const engine = new EngineClient({}, () => undefined);
const worker = startNodeWorker(readFileSync(ENGINE_WORKER_PATH, 'utf8'), {
  onMessage: (message) => engine.receiveMessage(message),
  onError: console.error,
});
/** Every trial starts from this backup, so that its ids and paths are the same. */
let initialBackup: Buffer;
let otherBackup: Buffer;
let plateId: string;

beforeAll(async () => {
  engine.openConnection(worker.postMessage);
  const phone = await createTestPhone();
  plateId = await storeVectorProject(phone.storage);
  await storeParametricProject(phone.storage);
  initialBackup = (await createBackup(phone)).bytes;

  const otherPhone = await createTestPhone();
  await storeVectorProject(otherPhone.storage);
  await storeMultiViewProject(otherPhone.storage);
  otherBackup = (await createBackup(otherPhone)).bytes;
});

afterAll(() => worker.terminate());

function importTestPhoto({ storage }: TestPhone, projectId?: string) {
  return importPhoto(
    { storage, engine, platform: { createUuid: storage.writer.createUuid } },
    readPhoto('test/fixtures/photo-formats/baseline.jpg'),
    { projectId, projectType: 'vector', viewLabel: 'single', formatProjectName: () => 'Photo' },
    new AbortController().signal,
  );
}

async function importTestStl({ storage, files }: TestPhone) {
  const platform = { ...(await createTestPlatform()), files };
  const pickedFile = createPickedFile(files, 'Cube.stl', formatAsciiStl(createCubeTriangles(10)));
  platform.filePicker.pickFile.mockResolvedValue(pickedFile);
  const onCreated = jest.fn();
  function StlImporter() {
    const startImport = useEffectEvent(useNewStlProject(onCreated).startImport);
    useEffect(() => startImport(), []);
    return null;
  }
  await new Promise((resolve) => {
    pickedFile.releaseFile.mockImplementation(resolve);
    void renderWithProviders(<StlImporter />, { platform, storage });
  });
  if (onCreated.mock.calls.length === 0) {
    throw new StorageFullError('The import created no project');
  }
}

/** Stages a file and logs it, as the Export screen does. */
async function exportTestFile({ files, storage: { writer, exportLog } }: TestPhone) {
  const request = { projectName: 'Plate', isZipPack: false, unit: 'mm', formats: ['dxf'] };
  const file = await engine.call('exportVector', { ...PLATE_DOCUMENT, ...request });
  await stageExport({ engine, files, writer }, file, {});
  await exportLog.recordExport(plateId, 'dxf');
  await deleteStagedExport(writer);
}

const OPERATIONS: Record<string, Operation> = {
  'creating a project': ({ storage }) => storeVectorProject(storage, { name: 'New' }),
  'saving an edit': ({ storage: { writer, vectorDocuments } }) =>
    writer.commitEdit(
      plateId,
      vectorDocuments.createDocumentChange(plateId, { ...PLATE_DOCUMENT, kerfMm: 0.3 }),
      writer.createThumbnailChange(plateId, { light: btoa('new light'), dark: btoa('new dark') }),
    ),
  renaming: ({ storage }) => storage.projects.renameProject(plateId, 'Renamed'),
  duplicating: ({ storage }) => storage.projects.duplicateProject(plateId, 'Copy'),
  deleting: ({ storage }) => storage.projects.deleteProject(plateId),
  'importing a photo': (phone) => importTestPhoto(phone),
  'retaking a photo': (phone) => importTestPhoto(phone, plateId),
  'importing an STL file': importTestStl,
  exporting: exportTestFile,
  'backing up': createBackup,
  restoring: (phone) => restoreBytes(phone, otherBackup),
};

/** Opens the storage with sequential ids, so that equal operations give equal content. */
function launchStorage({ database, files }: Disk) {
  let uuidCount = 0;
  const createUuid = () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
  return openStorage({ openDatabase: async () => database, files, createUuid });
}

/** Launches again, and returns all rows without their times, and all files. */
async function readAfterLaunch(phone: TestPhone) {
  const storage = await launchStorage(phone);
  await storage.writer.deleteOrphanFiles();
  const exportCount = await storage.exportLog.countAllExports();
  const content = { ...(await readPhoneContent(phone)), exportCount };
  return JSON.stringify(content, (key, value) => (key.endsWith('ted_at') ? undefined : value), 1);
}

async function listReferencedPaths({ database, storage }: TestPhone) {
  const projects = await storage.projects.listProjects();
  const projectRows = await Promise.all(projects.map(({ id }) => readProjectRows(database, id)));
  return projectRows.flatMap(listFilePaths).sort();
}

async function runTrial(operation: Operation, fault: Fault) {
  const phone = await createTestPhone();
  await restoreBytes(phone, initialBackup);
  const contentBefore = await readAfterLaunch(phone);
  const disk = injectFault(phone, fault);
  const faultyPhone = { ...phone, ...disk, storage: await launchStorage(disk) };
  let outcome: unknown;
  operation(faultyPhone).then(
    () => (outcome = 'completed'),
    (error: unknown) => (outcome = error instanceof StorageFullError ? 'refused' : error),
  );
  void disk.whenKilled.then(() => (outcome = 'killed'));
  await waitFor(() => expect(outcome).toBeDefined(), { interval: 5 });
  cleanup();
  const content = await readAfterLaunch(phone);
  return { phone, outcome, contentBefore, content, hasFaultOccurred: disk.hasFaultOccurred() };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each(FAULT_KINDS)(
    'is all or nothing, without orphans, after %s at any step',
    async (kind) => {
      const faultless = await runTrial(operation, { kind, stepIndex: Infinity });
      expect(faultless.outcome).toBe('completed');
      const allowedContents = {
        completed: [faultless.content],
        refused: [faultless.contentBefore],
        killed: [faultless.contentBefore, faultless.content],
      };

      for (let stepIndex = 0, isLastStep = false; !isLastStep; stepIndex++) {
        const trial = await runTrial(operation, { kind, stepIndex });

        expect(Object.keys(allowedContents)).toContain(trial.outcome);
        expect(allowedContents[trial.outcome]).toContain(trial.content);
        expect(trial.phone.files.listPaths()).toEqual(await listReferencedPaths(trial.phone));
        expect(stepIndex > 0 || trial.hasFaultOccurred).toBe(true);
        isLastStep = !trial.hasFaultOccurred;
      }
    },
  );
});

test('a first launch on a full disk leaves a database that the next launch can create', async () => {
  const { database, files } = await createTestPlatform();
  const disk = injectFault({ database, files }, { kind: 'a full disk', stepIndex: 0 });
  await expect(launchStorage(disk)).rejects.toThrow(StorageFullError);

  const storage = await launchStorage({ database, files });

  expect(await storage.projects.listProjects()).toEqual([]);
});
