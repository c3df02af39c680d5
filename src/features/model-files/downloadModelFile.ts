import type { Downloader } from '../../platform/downloads/Downloader';
import { appendStoredFile } from '../../platform/files/appendStoredFile';
import type { FileStore } from '../../platform/files/FileStore';
import { StorageFullError } from '../../platform/files/StorageFullError';
import { getModelFileDirectory, getModelFilePath } from '../../storage/ModelFileRepository';
import type { ManifestEntry } from './modelManifest';

/**
 * iOS discards the bytes of a failed request, so the file is fetched in ranges of this size. A
 * larger range needs fewer requests, and loses more when it is interrupted.
 */
export const SEGMENT_BYTE_COUNT = 600_000;
/** Requests for one range before the connection counts as lost. */
const MAX_ATTEMPT_COUNT = 3;

export interface TransferServices {
  readonly downloader: Downloader;
  readonly files: FileStore;
}

interface TransferOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (receivedByteCount: number) => void;
}

/** Requests one range into `path`. Each attempt starts at the manifest's URL, because its redirect expires. */
async function downloadRange(
  downloader: Downloader,
  { url, path, start, end }: { url: string; path: string; start: number; end: number },
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  // A range of a compressed body would not be a range of the file.
  const headers = { Range: `bytes=${start}-${end - 1}`, 'Accept-Encoding': 'identity' };
  for (let attempt = 1; ; attempt++) {
    try {
      return await downloader.downloadFile({ url, headers, path, signal, onProgress });
    } catch (error) {
      if (signal.aborted || error instanceof StorageFullError || attempt === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

function formatHexadecimal(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/**
 * Continues the download of `model` from the end of its stored file. Resolves to whether the result
 * has the manifest's SHA-256. A rejection keeps the completed ranges.
 */
export async function downloadModelFile(
  { downloader, files }: TransferServices,
  model: ManifestEntry,
  { signal, onProgress }: TransferOptions,
): Promise<boolean> {
  const { url, sizeBytes } = model;
  const filePath = getModelFilePath(model);
  const segmentPath = `${getModelFileDirectory(model)}/segment`;
  let storedByteCount = (await files.getByteCount(filePath)) ?? 0;
  while (storedByteCount < sizeBytes) {
    const start = storedByteCount;
    const end = Math.min(sizeBytes, start + SEGMENT_BYTE_COUNT);
    try {
      await downloadRange(
        downloader,
        { url, path: segmentPath, start, end },
        { signal, onProgress: (byteCount) => onProgress(Math.min(sizeBytes, start + byteCount)) },
      );
      // The phone's downloader reports no status. The length shows whether `Range` was honoured.
      const bodyByteCount = await files.getByteCount(segmentPath);
      if (bodyByteCount === end - start) {
        await appendStoredFile(files, segmentPath, filePath);
        storedByteCount = end;
      } else if (bodyByteCount === sizeBytes) {
        await files.copyFile(segmentPath, filePath);
        storedByteCount = sizeBytes;
      } else {
        return false;
      }
    } finally {
      await files.deletePath(segmentPath);
    }
  }
  return formatHexadecimal(await downloader.computeSha256(filePath)) === model.sha256;
}
