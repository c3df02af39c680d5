import {
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ARCHIVE_ENTRY_COUNT,
  type ArchiveEntry,
  type EntryContent,
} from '../../engine/protocol/archiveApi';
import { appendStoredFile } from '../../platform/files/appendStoredFile';
import { BackupError } from '../../storage/backup/BackupError';
import { MAX_RECORDS_BYTE_COUNT, type BackupServices } from './BackupServices';

/** Grows a ZIP archive on disk. It refuses to write one that Restore would refuse for its size. */
export class ArchiveWriter {
  private readonly entries: ArchiveEntry[] = [];
  private byteCount = 0;
  private textByteCount = 0;

  constructor(
    private readonly services: BackupServices,
    private readonly archivePath: string,
    private readonly signal: AbortSignal,
  ) {}

  async addEntry(name: string, content: EntryContent): Promise<void> {
    const { engine, files } = this.services;
    const request = { name, content, headerOffset: this.byteCount };
    const { entry, data } = await engine.call('encodeArchiveEntry', request, {
      signal: this.signal,
    });
    this.entries.push(entry);
    await files.appendFile(this.archivePath, data);
    if ('path' in content) {
      await appendStoredFile(files, content.path, this.archivePath);
    } else {
      this.textByteCount += entry.byteCount;
    }
    await this.measureArchive();
  }

  /** Writes the archive's directory. Returns `title` as a valid file name. */
  async finishArchive(title: string): Promise<string> {
    const { engine, files } = this.services;
    const request = { entries: this.entries, offset: this.byteCount, title };
    const { data, fileName } = await engine.call('encodeArchiveDirectory', request, {
      signal: this.signal,
    });
    await files.appendFile(this.archivePath, data);
    await this.measureArchive();
    return fileName;
  }

  private async measureArchive(): Promise<void> {
    this.byteCount = (await this.services.files.getByteCount(this.archivePath)) ?? 0;
    const { byteCount, textByteCount, entries } = this;
    if (
      byteCount > MAX_ARCHIVE_BYTE_COUNT ||
      textByteCount > MAX_RECORDS_BYTE_COUNT ||
      entries.length > MAX_ARCHIVE_ENTRY_COUNT
    ) {
      throw new BackupError(
        'tooLarge',
        `The archive has ${byteCount} bytes, ${textByteCount} bytes of records and ${entries.length} entries`,
      );
    }
  }
}
