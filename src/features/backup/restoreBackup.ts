import { MAX_ARCHIVE_BYTE_COUNT, type ArchiveEntry } from '../../engine/protocol/archiveApi';
import { hasEngineErrorCode } from '../../engine/protocol/EngineError';
import type { PickedFile } from '../../platform/files/FilePicker';
import { BackupError } from '../../storage/backup/BackupError';
import {
  getRecordsEntryName,
  INDEX_ENTRY_NAME,
  parseIndex,
  parseRecords,
} from '../../storage/backup/backupFormat';
import type { RestoredProject } from '../../storage/backup/BackupRepository';
import type { NameFormatter } from '../../storage/projectNames';
import { getProjectDirectory } from '../../storage/projectTables';
import { ArchiveReader, validateByteCount } from './ArchiveReader';
import { runWithTemporaryArchive, type BackupServices, type TaskOptions } from './BackupServices';

interface RestoreOptions extends TaskOptions {
  /** Names a project that is restored beside a changed version of itself. */
  readonly formatName: NameFormatter;
}

export interface RestoreResult {
  readonly restoredCount: number;
  /** Projects that the phone already has, exactly as in the backup. */
  readonly unchangedCount: number;
}

interface PlannedProject extends RestoredProject {
  readonly files: readonly { readonly entry: ArchiveEntry; readonly path: string }[];
}

/** Validates one project of the backup. Returns null when the phone already has it. */
async function planProject(
  { storage: { backups } }: BackupServices,
  archive: ArchiveReader,
  { backupId, schemaVersion }: { readonly backupId: string; readonly schemaVersion: number },
): Promise<PlannedProject | null> {
  const text = await archive.readText(getRecordsEntryName(backupId));
  const { fileNames, rows } = parseRecords(text, schemaVersion);
  await backups.validateRows(backupId, rows);
  const projectId = await backups.chooseProjectId(backupId, rows);
  if (projectId === null) {
    return null;
  }
  const files = fileNames.map((fileName) => ({
    entry: archive.getEntry(`${getProjectDirectory(backupId)}/${fileName}`),
    path: `${getProjectDirectory(projectId)}/${fileName}`,
  }));
  return { projectId, rows, files };
}

/** Unpacks the files, then inserts all records at once. Files that no record names are deleted. */
async function storeProjects(
  { storage: { backups, writer } }: BackupServices,
  archive: ArchiveReader,
  projects: readonly PlannedProject[],
  { formatName, onProgress }: RestoreOptions,
): Promise<void> {
  const totalByteCount = projects
    .flatMap(({ files }) => files)
    .reduce((byteCount, { entry }) => byteCount + entry.byteCount, 0);
  validateByteCount('The unpacked files', totalByteCount, MAX_ARCHIVE_BYTE_COUNT);
  let unpackedByteCount = 0;
  try {
    for (const project of projects) {
      for (const { entry, path } of project.files) {
        writer.retainFile(project, path);
        await archive.extractFile(entry, path);
        unpackedByteCount += entry.byteCount;
        onProgress(unpackedByteCount / Math.max(1, totalByteCount));
      }
    }
    await backups.insertProjects(projects, formatName);
  } finally {
    for (const project of projects) {
      await writer.releaseFiles(project, project.projectId);
    }
  }
}

async function restoreArchive(
  services: BackupServices,
  archivePath: string,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const archive = await ArchiveReader.openArchive(services, archivePath, options.signal);
  const { projectIds, schemaVersion } = parseIndex(await archive.readText(INDEX_ENTRY_NAME));
  const projects: PlannedProject[] = [];
  for (const backupId of projectIds) {
    const project = await planProject(services, archive, { backupId, schemaVersion });
    if (project) {
      projects.push(project);
    }
  }
  await storeProjects(services, archive, projects, options);
  return { restoredCount: projects.length, unchangedCount: projectIds.length - projects.length };
}

/**
 * Adds all projects of the backup `file`, or none, and changes no existing project. Rejects with a
 * `BackupError` for any fault of the file.
 */
export async function restoreBackup(
  services: BackupServices,
  file: PickedFile,
  options: RestoreOptions,
): Promise<RestoreResult> {
  try {
    validateByteCount('The picked file', file.byteCount ?? 0, MAX_ARCHIVE_BYTE_COUNT);
    return await runWithTemporaryArchive(services.storage, async (archivePath) => {
      await file.copyTo(archivePath);
      return restoreArchive(services, archivePath, options);
    });
  } catch (cause) {
    const isCorrupt = hasEngineErrorCode(cause, 'archiveCorrupt');
    throw isCorrupt || hasEngineErrorCode(cause, 'archiveUnsupported')
      ? new BackupError(isCorrupt ? 'damaged' : 'notABackup', String(cause), { cause })
      : cause;
  } finally {
    file.releaseFile();
  }
}
