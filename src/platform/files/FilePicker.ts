/** A file outside the data directory. Its content never passes through JavaScript. */
export interface PickedFile {
  readonly name: string;
  /** Null when the file's provider does not state it. */
  readonly byteCount: number | null;
  /** Copies it to `path` in the data directory. Rejects with `StorageFullError` on a full disk. */
  copyTo(path: string): Promise<void>;
  /** Deletes the temporary copy that the system may have made. Call it once, when done. */
  releaseFile(): void;
}

export interface FilePicker {
  /** Opens the system's document picker for any file type. Returns null when the user cancels it. */
  pickFile(): Promise<PickedFile | null>;
}
