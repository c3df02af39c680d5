import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ENTRY_BYTE_COUNT,
  type ArchiveEntry,
} from '../../engine/protocol/archiveApi';
import { CHUNK_BYTE_COUNT } from '../../engine/protocol/channel';
import { BackupError } from '../../storage/backup/BackupError';
import { INDEX_ENTRY_NAME } from '../../storage/backup/backupFormat';
import { MAX_RECORDS_BYTE_COUNT, type BackupServices } from './BackupServices';

export function validateByteCount(
  description: string,
  byteCount: number,
  maxByteCount: number,
): void {
  if (byteCount > maxByteCount) {
    throw new BackupError(
      'tooLarge',
      `${description} must have at most ${maxByteCount} bytes, received ${byteCount}`,
    );
  }
}

/**
 * Returns the entries by their names relative to the backup's index. A desktop that zips a backup
 * again may add a parent directory, and Windows may separate with backslashes.
 */
function indexEntries(entries: readonly ArchiveEntry[]): Map<string, ArchiveEntry> {
  const names = entries.map(({ name }) => name.replaceAll('\\', '/'));
  const indexName = names.find((name) => `/${name}`.endsWith(`/${INDEX_ENTRY_NAME}`));
  if (indexName === undefined) {
    throw new BackupError('notABackup', `The archive has no entry named ${INDEX_ENTRY_NAME}`);
  }
  const prefix = indexName.slice(0, -INDEX_ENTRY_NAME.length);
  return new Map(
    names.flatMap((name, index) =>
      name.startsWith(prefix) ? [[name.slice(prefix.length), entries[index]]] : [],
    ),
  );
}

/** Reads entries that the caller names. An entry's own name never becomes a path. */
export class ArchiveReader {
  private textByteCount = 0;

  private constructor(
    private readonly services: BackupServices,
    private readonly archivePath: string,
    private readonly signal: AbortSignal,
    private readonly entriesByName: ReadonlyMap<string, ArchiveEntry>,
  ) {}

  static async openArchive(
    services: BackupServices,
    archivePath: string,
    signal: AbortSignal,
  ): Promise<ArchiveReader> {
    const byteCount = (await services.files.getByteCount(archivePath)) ?? 0;
    validateByteCount('The archive', byteCount, MAX_ARCHIVE_BYTE_COUNT);
    const entries = await services.engine.call(
      'listArchiveEntries',
      { archivePath, byteCount },
      { signal },
    );
    return new ArchiveReader(services, archivePath, signal, indexEntries(entries));
  }

  getEntry(name: string): ArchiveEntry {
    const entry = this.entriesByName.get(name);
    if (!entry) {
      throw new BackupError('damaged', `The archive has no entry named "${name}"`);
    }
    validateByteCount(`"${name}"`, entry.byteCount, MAX_ENTRY_BYTE_COUNT);
    return entry;
  }

  readText(name: string): Promise<string> {
    const { services, archivePath, signal } = this;
    const entry = this.getEntry(name);
    this.textByteCount += entry.byteCount;
    validateByteCount('The records', this.textByteCount, MAX_RECORDS_BYTE_COUNT);
    return services.engine.call('readArchiveText', { archivePath, entry }, { signal });
  }

  async extractFile(entry: ArchiveEntry, path: string): Promise<void> {
    const {
      services: { engine, files },
      archivePath,
      signal,
    } = this;
    // An interrupted restore may have left a part of this file.
    await files.writeFile(path, '');
    for (let offset = 0; offset < entry.byteCount; offset += CHUNK_BYTE_COUNT) {
      const chunk = await engine.call(
        'readArchiveChunk',
        { archivePath, entry, offset },
        { signal },
      );
      await files.appendFile(path, chunk);
    }
  }
}
