import type { Base64 } from '../../src/core/base64';
import { StorageFullError } from '../../src/platform/files/StorageFullError';
import type {
  FileSharing,
  OutgoingFile,
  SharingOutcome,
} from '../../src/platform/sharing/FileSharing';
import type { MemoryFileStore } from '../MemoryFileStore';
import type { Scenario } from '../scenario';
import { decodeBlob } from './blobs';

function downloadFile({ fileName, mimeType }: OutgoingFile, data: Base64): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(decodeBlob(data, mimeType));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Both Save to files and Share become a browser download. */
export function createDownloadSharing(
  mode: Scenario['sharing'],
  files: MemoryFileStore,
): FileSharing {
  async function deliverFile(file: OutgoingFile): Promise<SharingOutcome> {
    if (files.isDiskFull) {
      throw new StorageFullError(`No space left to write "${file.fileName}"`);
    }
    if (mode === 'failing') {
      throw new Error(`Simulated failure while writing "${file.fileName}"`);
    }
    if (mode === 'completed') {
      downloadFile(file, await files.readFile(file.path));
    }
    return mode;
  }

  return { saveFile: deliverFile, shareFile: deliverFile };
}
