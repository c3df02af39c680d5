export interface DownloadRequest {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  /** In the data directory. An existing file is replaced. */
  readonly path: string;
  readonly signal: AbortSignal;
  readonly onProgress: (receivedByteCount: number) => void;
}

/** Transfers and hashes files without passing their content through JavaScript. */
export interface Downloader {
  /**
   * Writes the body of one GET request, following redirects. Rejects for a status outside 200–299,
   * a lost connection or an aborted `signal`, and with `StorageFullError` when the disk is full.
   * After a rejection, the content at `path` is undefined.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Returns the SHA-256 digest of the file at `path` in the data directory. */
  computeSha256(path: string): Promise<Uint8Array>;
}
