import type { EngineClient } from '../../engine/client/EngineClient';
import type { FileStore } from '../../platform/files/FileStore';
import type { Storage } from '../../storage/Storage';

/** Hermes parses all records of a backup and keeps them until one transaction stores them. */
export const MAX_RECORDS_BYTE_COUNT = 50_000_000;

export interface BackupServices {
  readonly storage: Pick<Storage, 'backups' | 'writer'>;
  readonly files: FileStore;
  readonly engine: Pick<EngineClient, 'call'>;
}

export interface TaskOptions {
  /** Aborting rejects the task with the engine's `cancelled` error. */
  readonly signal: AbortSignal;
  readonly onProgress: (fraction: number) => void;
}

/**
 * Gives `runTask` an unused path, and deletes that file afterwards. The path lies in the directory
 * of a project that does not exist, so the next launch deletes what a killed process left.
 */
export async function runWithTemporaryArchive<Result>(
  { writer }: BackupServices['storage'],
  runTask: (archivePath: string) => Promise<Result>,
): Promise<Result> {
  const owner = {};
  const unusedProjectId = writer.createUuid();
  const archivePath = writer.createFilePath(unusedProjectId, 'zip');
  writer.retainFile(owner, archivePath);
  try {
    return await runTask(archivePath);
  } finally {
    await writer.releaseFiles(owner, unusedProjectId);
  }
}
