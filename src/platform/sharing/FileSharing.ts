import type { Base64 } from '../../core/base64';

export interface OutgoingFile {
  /** With its extension. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly data: Base64;
}

/** An outgoing file that is too large to hold in memory. */
export interface StoredOutgoingFile extends Omit<OutgoingFile, 'data'> {
  /** In the data directory. */
  readonly path: string;
}

export type SharingOutcome = 'completed' | 'cancelled';

/** Hands a file to the user. Every method rejects with `StorageFullError` when the disk is full. */
export interface FileSharing {
  /** Asks for a directory and writes the file there, without replacing a file of the same name. */
  saveFile(file: OutgoingFile): Promise<SharingOutcome>;
  /** Like `saveFile`, one chunk at a time. */
  saveStoredFile(file: StoredOutgoingFile): Promise<SharingOutcome>;
  /** Opens the share sheet. A phone does not report a dismissed sheet, so that is `completed`. */
  shareFile(file: OutgoingFile): Promise<SharingOutcome>;
}
