import type { Base64 } from '../../core/base64';

/**
 * The files of the app's data directory, by relative path. Writes create missing parent
 * directories, and reject with `StorageFullError` when the disk is full.
 */
export interface FileStore {
  readFile(path: string): Promise<Base64>;
  /** Returns up to `byteCount` bytes from `offset`; fewer only at the end of the file. */
  readFileRange(path: string, offset: number, byteCount: number): Promise<Base64>;
  writeFile(path: string, data: Base64): Promise<void>;
  /** Adds `data` to the end of a file, which it creates when missing. */
  appendFile(path: string, data: Base64): Promise<void>;
  /** Returns the size of a file, or null when it is missing. */
  getByteCount(path: string): Promise<number | null>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is no error. */
  deletePath(path: string): Promise<void>;
  /** Returns the names of the direct children of a directory; none when it is missing. */
  listNames(directoryPath: string): Promise<string[]>;
  /** Returns a URI that image components can load. It is valid only until the app exits. */
  getUri(path: string): string;
}
