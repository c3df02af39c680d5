import type { CallOptions, EngineClient } from '../../engine/client/EngineClient';
import { CHUNK_BYTE_COUNT } from '../../engine/protocol/channel';
import type { ExportedFile } from '../../engine/protocol/exportApi';
import type { FileStore } from '../../platform/files/FileStore';
import type { OutgoingFile } from '../../platform/sharing/FileSharing';
import type { ProjectWriter } from '../../storage/ProjectWriter';

/** No project has this id, so the next launch deletes its directory as an orphan. */
const STAGING_PROJECT_ID = 'staged-export';
const STAGING_OWNER = {};

interface StagingServices {
  readonly engine: Pick<EngineClient, 'call'>;
  readonly files: FileStore;
  readonly writer: ProjectWriter;
}

export function deleteStagedExport(writer: ProjectWriter): Promise<void> {
  return writer.releaseFiles(STAGING_OWNER, STAGING_PROJECT_ID);
}

/**
 * Copies `file` from the engine into the data directory, one chunk at a time. It replaces the
 * export that was staged before. A failure or a cancellation leaves no file.
 */
export async function stageExport(
  { engine, files, writer }: StagingServices,
  { exportId, fileName, mimeType, byteCount }: ExportedFile,
  { signal }: Pick<CallOptions, 'signal'>,
): Promise<OutgoingFile> {
  await deleteStagedExport(writer);
  const path = writer.createFilePath(STAGING_PROJECT_ID, 'export');
  writer.retainFile(STAGING_OWNER, path);
  try {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      const chunk = await engine.call('readExportChunk', { exportId, offset }, { signal });
      await files.appendFile(path, chunk);
    }
  } catch (error) {
    await deleteStagedExport(writer);
    throw error;
  }
  return { fileName, mimeType, path };
}
