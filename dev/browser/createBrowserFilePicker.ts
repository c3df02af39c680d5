import type { FilePicker } from '../../src/platform/files/FilePicker';
import type { FileStore } from '../../src/platform/files/FileStore';
import { encodeBlob } from './blobs';
import { chooseFile } from './chooseFile';

export function createBrowserFilePicker(files: FileStore): FilePicker {
  return {
    async pickFile() {
      const file = await chooseFile('');
      return (
        file && {
          name: file.name,
          byteCount: file.size,
          copyTo: async (path) => files.writeFile(path, await encodeBlob(file)),
          releaseFile: () => undefined,
        }
      );
    },
  };
}
