import type { FileStore } from './FileStore';

/** Bounds the base64 text in memory. A multiple of 3, so that chunks need no padding. */
export const COPY_CHUNK_BYTE_COUNT = 3_000_000;

/** Appends the file at `sourcePath` to the one at `destinationPath`, one chunk at a time. */
export async function appendStoredFile(
  files: FileStore,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const byteCount = (await files.getByteCount(sourcePath)) ?? 0;
  for (let offset = 0; offset < byteCount; offset += COPY_CHUNK_BYTE_COUNT) {
    const chunk = await files.readFileRange(sourcePath, offset, COPY_CHUNK_BYTE_COUNT);
    await files.appendFile(destinationPath, chunk);
  }
}
