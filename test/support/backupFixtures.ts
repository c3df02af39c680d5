import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

import { createNodeContext } from '../../scripts/engine/createNodeContext';
import { EMPTY_MESH_DESIGN } from '../../src/core/mesh/meshDesign';
import { createModel } from '../../src/core/presets/parametricModel';
import { DEFAULT_PRINT_SETTINGS } from '../../src/core/print/printSettings';
import { createArchiveHandlers } from '../../src/engine/archives/archiveHandlers';
import type { CallContext } from '../../src/engine/CallContext';
import { EngineError } from '../../src/engine/protocol/EngineError';
import type { BackupServices } from '../../src/features/backup/BackupServices';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { saveBackup } from '../../src/features/backup/saveBackup';
import type { FileStore } from '../../src/platform/files/FileStore';
import type { OutgoingFile } from '../../src/platform/sharing/FileSharing';
import { PROJECT_TABLES } from '../../src/storage/projectTables';
import type { Storage } from '../../src/storage/Storage';
import { createTestStorage } from './createTestStorage';

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Returns an engine that calls the archive handlers directly. */
export function createArchiveEngine(files: FileStore) {
  const handlers = createArchiveHandlers();
  const context = createNodeContext({
    readFileRange: async (...range) => Buffer.from(await files.readFileRange(...range), 'base64'),
  });
  async function callHandler(
    method: keyof typeof handlers,
    request: never,
    options: { signal: AbortSignal },
  ) {
    if (options.signal.aborted) {
      throw new EngineError('cancelled', `${method} was cancelled`);
    }
    const handler: (request: never, context: CallContext) => unknown = handlers[method];
    return handler(request, context);
  }
  return { call: callHandler } as unknown as BackupServices['engine'];
}

export async function createTestPhone() {
  const { storage, database, files } = await createTestStorage();
  return { storage, database, files, engine: createArchiveEngine(files) };
}

/** Returns every project row and every file. */
export async function readPhoneContent({ database, files }: TestPhone) {
  const tables = PROJECT_TABLES.map(({ name, projectIdColumn }) =>
    database.queryRows({ sql: `SELECT * FROM ${name} ORDER BY ${projectIdColumn}, rowid` }),
  );
  const contents = files.listPaths().map(async (path) => [path, await files.readFile(path)]);
  return { rows: await Promise.all(tables), files: await Promise.all(contents) };
}

/** Backs up all projects of `phone`. */
export async function createBackup(phone: TestPhone) {
  let bytes = Buffer.alloc(0);
  async function saveFile({ path }: OutgoingFile) {
    bytes = Buffer.from(await phone.files.readFile(path), 'base64');
    return 'completed' as const;
  }
  const projectIds = (await phone.storage.projects.listProjects()).map(({ id }) => id);
  const result = await saveBackup(
    { ...phone, sharing: { saveFile } },
    { projectIds, title: 'Backup' },
    { signal: new AbortController().signal, onProgress: () => undefined },
  );
  return { ...result, bytes };
}

export function restoreBytes(
  phone: TestPhone,
  bytes: Uint8Array,
  {
    signal = new AbortController().signal,
    onProgress = (): void => undefined,
    byteCount = bytes.length as number | null,
  } = {},
) {
  const file = {
    name: 'Backup.zip',
    byteCount,
    copyTo: (path: string) => phone.files.writeFile(path, Buffer.from(bytes).toString('base64')),
    releaseFile: () => undefined,
  };
  const formatName = (name: string, ordinal: number) => `${name} (restored ${ordinal})`;
  return restoreBackup(phone, file, { signal, onProgress, formatName });
}

/** Unzips `bytes`, lets `edit` change the entries, and zips them again with compression. */
export function rezipBackup(
  bytes: Uint8Array,
  edit: (entries: Record<string, Uint8Array>) => Zippable,
) {
  return zipSync(edit(unzipSync(bytes)));
}

/** Replaces text in every JSON entry of a backup. */
export function replaceBackupText(
  bytes: Uint8Array,
  pattern: string | RegExp,
  replacement: string,
) {
  return rezipBackup(bytes, (entries) =>
    Object.fromEntries(
      Object.entries(entries).map(([name, content]) => [
        name,
        name.endsWith('.json')
          ? strToU8(strFromU8(content).replace(pattern, replacement))
          : content,
      ]),
    ),
  );
}

export async function storeParametricProject(storage: Storage): Promise<string> {
  const id = storage.writer.createUuid();
  const design = { model: createModel('spur_gear'), inactiveModels: [createModel('flange')] };
  await storage.projects.createProject(
    { id, name: '歯車 ⚙️', type: 'parametric' },
    storage.parametricModels.createDesignChange(id, design),
    storage.printEstimates.createSettingsChange(id, DEFAULT_PRINT_SETTINGS),
  );
  return id;
}

export async function storeImportedMeshProject(storage: Storage, content: Buffer): Promise<string> {
  const id = storage.writer.createUuid();
  const path = storage.writer.createFilePath(id, 'stl');
  const importedFile = { path, unit: 'in', isRepaired: true } as const;
  await storage.projects.createProject(
    { id, name: 'Housing', type: 'mesh' },
    storage.meshes.createDesignChange(id, { ...EMPTY_MESH_DESIGN, importedFile }),
    { statements: [], newFiles: [{ path, data: content.toString('base64') }] },
  );
  return id;
}

export async function storeMultiViewProject(storage: Storage): Promise<string> {
  const id = storage.writer.createUuid();
  const views = (['front', 'top'] as const).map((label) => ({
    label,
    photo: {
      path: storage.sourceImages.createPhotoPath(id),
      widthPx: 40,
      heightPx: 30,
      focalLength35Mm: null,
    },
    calibration: null,
    mmPerPx: null,
    quarterTurnCount: 1 as const,
    guide: { outline: [{ xPx: 1, yPx: 2 }] },
  }));
  await storage.projects.createProject(
    { id, name: 'Block', type: 'mesh' },
    storage.meshes.createDesignChange(id, { ...EMPTY_MESH_DESIGN, views }),
    {
      statements: [],
      newFiles: views.map(({ label, photo }) => ({ path: photo.path, data: btoa(label) })),
    },
  );
  return id;
}
