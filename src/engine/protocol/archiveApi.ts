import type { Base64 } from '../../core/base64';

/** Android reads a byte range at a signed 32-bit offset. ZIP64 is not supported either. */
export const MAX_ARCHIVE_BYTE_COUNT = 2_000_000_000;
/** Without ZIP64, the count is a 16-bit field whose highest value is reserved. */
export const MAX_ARCHIVE_ENTRY_COUNT = 65_534;
/** The engine holds one unpacked entry at a time. No photo or imported mesh is larger. */
export const MAX_ENTRY_BYTE_COUNT = 100_000_000;

/** One file of a ZIP archive, as its central directory describes it. */
export interface ArchiveEntry {
  readonly name: string;
  /** 0 is stored, and 8 is deflated. */
  readonly method: number;
  readonly crc32: number;
  readonly packedByteCount: number;
  readonly byteCount: number;
  readonly headerOffset: number;
}

export type EntryContent = { readonly path: string } | { readonly text: string };

export interface StoredEntry {
  /** The archive's path in the data directory. */
  readonly archivePath: string;
  readonly entry: ArchiveEntry;
}

/**
 * The byte-level work on a ZIP archive. The caller appends or stores each result natively, so no
 * archive is ever in memory. Reading rejects with `archiveUnsupported` or `archiveCorrupt`.
 */
export interface ArchiveApi {
  /** `data` is the entry's header, and for text also its content. A file's content must follow it. */
  encodeArchiveEntry(request: {
    readonly name: string;
    readonly content: EntryContent;
    readonly headerOffset: number;
  }): { readonly entry: ArchiveEntry; readonly data: Base64 };

  /** Returns the end of an archive whose entries take `offset` bytes, and a valid name for it. */
  encodeArchiveDirectory(request: {
    readonly entries: readonly ArchiveEntry[];
    readonly offset: number;
    readonly title: string;
  }): { readonly data: Base64; readonly fileName: string };

  listArchiveEntries(request: {
    readonly archivePath: string;
    readonly byteCount: number;
  }): ArchiveEntry[];

  readArchiveText(request: StoredEntry): string;

  /** Returns up to `CHUNK_BYTE_COUNT` unpacked bytes from `offset`. */
  readArchiveChunk(request: StoredEntry & { readonly offset: number }): Base64;
}
