import type { FileSharing, SharingOutcome } from '../../platform/sharing/FileSharing';
import { BackupError } from '../../storage/backup/BackupError';
import {
  formatIndex,
  getRecordsEntryName,
  INDEX_ENTRY_NAME,
  type ProjectRecords,
} from '../../storage/backup/backupFormat';
import { listFilePaths } from '../../storage/projectRows';
import { ArchiveWriter } from './ArchiveWriter';
import { runWithTemporaryArchive, type BackupServices, type TaskOptions } from './BackupServices';

export interface BackupRequest {
  readonly projectIds: readonly string[];
  /** The file's name, without an extension. */
  readonly title: string;
}

interface BackupResult {
  readonly outcome: SharingOutcome;
  /** Projects that were left out, because one invalid record would make Restore refuse the file. */
  readonly damagedCount: number;
}

/** Returns false, and adds nothing, when the project is damaged. */
async function addProject(
  { storage, files }: BackupServices,
  archive: ArchiveWriter,
  projectId: string,
): Promise<boolean> {
  const owner = {};
  try {
    const rows = await storage.backups.readSnapshot(projectId, owner);
    await storage.backups.validateRows(projectId, rows);
    const fileNames: string[] = [];
    for (const path of listFilePaths(rows)) {
      if ((await files.getByteCount(path)) !== null) {
        await archive.addEntry(path, { path });
        fileNames.push(path.slice(path.lastIndexOf('/') + 1));
      }
    }
    const text = JSON.stringify({ fileNames, rows } satisfies ProjectRecords);
    await archive.addEntry(getRecordsEntryName(projectId), { text });
    return true;
  } catch (error) {
    if (error instanceof BackupError && error.problem === 'damaged') {
      return false;
    }
    throw error;
  } finally {
    await storage.writer.releaseFiles(owner, projectId);
  }
}

/** Writes the projects into a ZIP archive, and lets the user save it. It counts as no export. */
export function saveBackup(
  services: BackupServices & { readonly sharing: Pick<FileSharing, 'saveFile'> },
  { projectIds, title }: BackupRequest,
  { signal, onProgress }: TaskOptions,
): Promise<BackupResult> {
  return runWithTemporaryArchive(services.storage, async (path) => {
    const archive = new ArchiveWriter(services, path, signal);
    const addedIds: string[] = [];
    for (const [index, projectId] of projectIds.entries()) {
      if (await addProject(services, archive, projectId)) {
        addedIds.push(projectId);
      }
      onProgress((index + 1) / projectIds.length);
    }
    if (addedIds.length === 0) {
      throw new BackupError('damaged', `None of the ${projectIds.length} projectIds is readable`);
    }
    await archive.addEntry(INDEX_ENTRY_NAME, { text: formatIndex(addedIds) });
    const fileName = await archive.finishArchive(title);
    const outcome = await services.sharing.saveFile({
      fileName,
      mimeType: 'application/zip',
      path,
    });
    return { outcome, damagedCount: projectIds.length - addedIds.length };
  });
}
