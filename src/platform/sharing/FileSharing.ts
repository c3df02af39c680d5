export interface OutgoingFile {
  /** With its extension. */
  readonly fileName: string;
  readonly mimeType: string;
  /** In the data directory, because the content can be too large to hold in memory. */
  readonly path: string;
}

export type SharingOutcome = 'completed' | 'cancelled';

/** Hands a file to the user. Every method rejects with `StorageFullError` when the disk is full. */
export interface FileSharing {
  /** Asks for a directory and writes the file there. It replaces no file, and a failure leaves none. */
  saveFile(file: OutgoingFile): Promise<SharingOutcome>;
  /** Opens the share sheet. A phone does not report a dismissed sheet, so that is `completed`. */
  shareFile(file: OutgoingFile): Promise<SharingOutcome>;
}
