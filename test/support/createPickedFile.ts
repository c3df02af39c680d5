import type { FileStore } from '../../src/platform/files/FileStore';
import type { PickedFile } from '../../src/platform/files/FilePicker';

/** Returns a file for `filePicker.pickFile` to resolve to. Its methods are jest mocks. */
export function createPickedFile(files: FileStore, name: string, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    copyTo: jest.fn((path: string) => files.writeFile(path, bytes.toString('base64'))),
    releaseFile: jest.fn(),
  } satisfies PickedFile;
}
