import { byteLength, fromByteArray, toByteArray } from 'base64-js';

import type { Base64 } from '../src/core/base64';
import type { FileStore } from '../src/platform/files/FileStore';
import { StorageFullError } from '../src/platform/files/StorageFullError';

/** Receives each written file, and null for each deleted one. It is awaited. */
export type FileChangeListener = (path: string, data: Base64 | null) => void | Promise<void>;

/** A data directory in memory. The preview and the tests use it for expo-file-system. */
export class MemoryFileStore implements FileStore {
  /** While true, every write and copy fails. */
  isDiskFull = false;

  private readonly files: Map<string, Base64>;

  constructor(
    initialFiles: Iterable<readonly [string, Base64]> = [],
    private readonly onChange?: FileChangeListener,
  ) {
    this.files = new Map(initialFiles);
  }

  async readFile(path: string): Promise<Base64> {
    const data = this.files.get(path);
    if (data === undefined) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return data;
  }

  async readFileRange(path: string, offset: number, byteCount: number): Promise<Base64> {
    // Four characters hold three bytes, so only the groups that the range touches are decoded.
    const start = 4 * Math.floor(offset / 3);
    const end = 4 * Math.ceil((offset + byteCount) / 3);
    const bytes = toByteArray((await this.readFile(path)).slice(start, end));
    return fromByteArray(bytes.subarray(offset % 3, (offset % 3) + byteCount));
  }

  async writeFile(path: string, data: Base64): Promise<void> {
    if (this.isDiskFull) {
      throw new StorageFullError(`No space left to write path "${path}"`);
    }
    this.files.set(path, data);
    await this.onChange?.(path, data);
  }

  async appendFile(path: string, data: Base64): Promise<void> {
    // Only the last group of four characters can hold padding, so the others stay as they are.
    const storedData = this.files.get(path) ?? '';
    const lastBytes = toByteArray(storedData.slice(-4));
    const bytes = new Uint8Array(lastBytes.length + byteLength(data));
    bytes.set(lastBytes);
    bytes.set(toByteArray(data), lastBytes.length);
    await this.writeFile(path, storedData.slice(0, -4) + fromByteArray(bytes));
  }

  async getByteCount(path: string): Promise<number | null> {
    const data = this.files.get(path);
    return data === undefined ? null : byteLength(data);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeFile(destinationPath, await this.readFile(sourcePath));
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.listPaths()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
        await this.onChange?.(filePath, null);
      }
    }
  }

  async listNames(directoryPath: string): Promise<string[]> {
    const prefix = directoryPath === '' ? '' : `${directoryPath}/`;
    const names = this.listPaths()
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length).split('/')[0]);
    return [...new Set(names)];
  }

  /** Returns a data URI. Image decoders detect the format from the bytes, not from its type. */
  getUri(path: string): string {
    return `data:image/png;base64,${this.files.get(path) ?? ''}`;
  }

  /** Returns the path of every file, sorted. */
  listPaths(): string[] {
    return [...this.files.keys()].sort();
  }
}
