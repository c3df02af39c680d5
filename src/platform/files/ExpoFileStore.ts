import { Directory, File, Paths } from 'expo-file-system';

import type { Base64 } from '../../core/base64';
import {
  appendBase64File,
  copyFile,
  deleteIfPresent,
  readBase64Range,
  writeBase64File,
} from './fileOperations';
import type { FileStore } from './FileStore';

export class ExpoFileStore implements FileStore {
  constructor(private readonly root: Directory) {}

  async readFile(path: string): Promise<Base64> {
    return new File(this.root, path).base64();
  }

  readFileRange(path: string, offset: number, byteCount: number): Promise<Base64> {
    return readBase64Range(new File(this.root, path), offset, byteCount);
  }

  async writeFile(path: string, data: Base64): Promise<void> {
    await writeBase64File(new File(this.root, path), data);
  }

  appendFile(path: string, data: Base64): Promise<void> {
    const file = new File(this.root, path);
    return file.exists ? appendBase64File(file, data) : writeBase64File(file, data);
  }

  async getByteCount(path: string): Promise<number | null> {
    const file = new File(this.root, path);
    return file.exists ? file.size : null;
  }

  copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    return copyFile(new File(this.root, sourcePath), new File(this.root, destinationPath));
  }

  async deletePath(path: string): Promise<void> {
    const uri = this.getUri(path);
    deleteIfPresent(Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri));
  }

  async listNames(directoryPath: string): Promise<string[]> {
    const directory = new Directory(this.root, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  }

  getUri(path: string): string {
    return Paths.join(this.root, path);
  }
}
