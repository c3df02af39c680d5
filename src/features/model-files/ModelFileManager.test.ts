import { createHash } from 'node:crypto';

import { ModelFileServer } from '../../../test/support/ModelFileServer';
import { createTestServices } from '../../../test/support/renderWithProviders';
import { getModelFilePath } from '../../storage/ModelFileRepository';
import { SEGMENT_BYTE_COUNT } from './downloadModelFile';
import { ModelFileManager } from './ModelFileManager';
import { MODEL_MANIFEST } from './modelManifest';

const CONTENT = Buffer.alloc(2 * SEGMENT_BYTE_COUNT + 1000, 'weights');
const MODEL = {
  ...MODEL_MANIFEST[0],
  url: 'http://127.0.0.1/model.onnx',
  sizeBytes: CONTENT.length,
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
};
const SECOND_SEGMENT_OFFSET = SEGMENT_BYTE_COUNT + 500;

let server: ModelFileServer;

afterEach(() => server.stopListening());

async function setUpDownload() {
  const { platform, storage } = await createTestServices();
  const { downloader, files } = platform;
  server = new ModelFileServer(CONTENT);
  downloader.port = await server.startListening();
  async function launchManager(model = MODEL) {
    const manager = new ModelFileManager(model, {
      downloader,
      files,
      repository: storage.modelFiles,
    });
    await manager.loadState();
    return manager;
  }
  return { platform, files, launchManager, manager: await launchManager() };
}

/** Leaves `manager` waiting in the middle of its second range. */
async function stallDownload(manager: ModelFileManager) {
  server.fault = { offset: SECOND_SEGMENT_OFFSET, kind: 'stall' };
  void manager.startDownload();
  await server.waitUntilStalled();
  server.fault = null;
  server.requestedOffsets.length = 0;
}

async function loseConnection(manager: ModelFileManager) {
  server.fault = { offset: SECOND_SEGMENT_OFFSET, kind: 'drop' };
  await manager.startDownload();
  server.fault = null;
  server.requestedOffsets.length = 0;
}

function expectResumedDownload(manager: ModelFileManager) {
  expect(manager.getStatus().state).toBe('ready');
  expect(server.requestedOffsets).toEqual([SEGMENT_BYTE_COUNT, 2 * SEGMENT_BYTE_COUNT]);
}

test('a redirected download leaves only the verified file', async () => {
  const { manager, files } = await setUpDownload();

  await manager.startDownload();

  expect(manager.getStatus().state).toBe('ready');
  expect(files.listPaths()).toEqual([getModelFilePath(MODEL)]);
});

test('progress rises to the size of the file', async () => {
  const { manager } = await setUpDownload();
  const byteCounts: number[] = [];
  manager.addListener(() => byteCounts.push(manager.getStatus().receivedByteCount));

  await manager.startDownload();

  expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
  expect(byteCounts).toEqual(expect.arrayContaining([0, SEGMENT_BYTE_COUNT, CONTENT.length]));
});

test('a second start does not request the file again', async () => {
  const { manager } = await setUpDownload();

  await Promise.all([manager.startDownload(), manager.startDownload()]);

  expect(server.requestedOffsets).toHaveLength(3);
});

test('a paused download resumes after its last complete range', async () => {
  const { manager } = await setUpDownload();
  await stallDownload(manager);
  await manager.pauseDownload();

  await manager.startDownload();

  expectResumedDownload(manager);
});

test('a paused download stays paused after a restart', async () => {
  const { manager, launchManager } = await setUpDownload();
  await stallDownload(manager);
  await manager.pauseDownload();

  const status = (await launchManager()).getStatus();

  expect(status).toEqual({
    state: 'paused',
    receivedByteCount: SEGMENT_BYTE_COUNT,
    interruption: null,
  });
});

test('a reconnection leaves a download that the user paused', async () => {
  const { manager } = await setUpDownload();
  await stallDownload(manager);
  await manager.pauseDownload();

  await manager.resumeAfterReconnection();

  expect(manager.getStatus().state).toBe('paused');
});

test('a download that the end of the process interrupted resumes at launch', async () => {
  const { manager, launchManager } = await setUpDownload();
  await stallDownload(manager);
  manager.abortDownload();

  expectResumedDownload(await launchManager());
});

test('one dropped connection is retried without pausing', async () => {
  const { manager } = await setUpDownload();
  server.fault = { offset: SECOND_SEGMENT_OFFSET, kind: 'dropOnce' };

  await manager.startDownload();

  expect(manager.getStatus().state).toBe('ready');
});

test('a lost connection pauses the download', async () => {
  const { manager } = await setUpDownload();

  await loseConnection(manager);

  expect(manager.getStatus()).toMatchObject({ state: 'paused', interruption: 'connectionLost' });
});

test('a reconnection resumes with a range request', async () => {
  const { manager } = await setUpDownload();
  await loseConnection(manager);

  await manager.resumeAfterReconnection();

  expectResumedDownload(manager);
});

test('a server that ignores Range replaces the partial file', async () => {
  const { manager } = await setUpDownload();
  await loseConnection(manager);
  server.ignoresRange = true;

  await manager.startDownload();

  expect(manager.getStatus()).toMatchObject({ state: 'ready', receivedByteCount: CONTENT.length });
});

test.each([
  ['wrong bytes', Buffer.alloc(CONTENT.length)],
  ['a shorter file', CONTENT.subarray(0, SECOND_SEGMENT_OFFSET)],
])('a download of %s fails and is deleted', async (_, content) => {
  const { manager, files } = await setUpDownload();
  server.content = content;

  await manager.startDownload();

  expect(manager.getStatus().state).toBe('failed');
  expect(files.listPaths()).toEqual([]);
});

test('a failed download can be retried', async () => {
  const { manager } = await setUpDownload();
  server.content = Buffer.alloc(CONTENT.length);
  await manager.startDownload();
  server.content = CONTENT;

  await manager.startDownload();

  expect(manager.getStatus().state).toBe('ready');
});

test('a full disk pauses the download and names the cause', async () => {
  const { manager, files } = await setUpDownload();
  files.isDiskFull = true;

  await manager.startDownload();

  expect(manager.getStatus()).toMatchObject({ state: 'paused', interruption: 'storageFull' });
});

test('deleting during a download leaves no file', async () => {
  const { manager, files } = await setUpDownload();
  await stallDownload(manager);

  await manager.deleteFile();

  expect(manager.getStatus().state).toBe('absent');
  expect(files.listPaths()).toEqual([]);
});

test('a ready file is still ready after a restart', async () => {
  const { manager, launchManager } = await setUpDownload();
  await manager.startDownload();

  expect((await launchManager()).getStatus().state).toBe('ready');
});

test('a ready file that has disappeared is absent after a restart', async () => {
  const { manager, files, launchManager } = await setUpDownload();
  await manager.startDownload();
  await files.deletePath(getModelFilePath(MODEL));

  expect((await launchManager()).getStatus().state).toBe('absent');
});

test('an app update with another version of the model deletes the old file', async () => {
  const { manager, files, launchManager } = await setUpDownload();
  await manager.startDownload();

  await launchManager({ ...MODEL, version: '2.0', sha256: '0'.repeat(64) });

  expect(files.listPaths()).toEqual([]);
});
