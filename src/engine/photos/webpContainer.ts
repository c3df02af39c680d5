import { EngineError } from '../protocol/EngineError';
import { createDataView, readAscii } from './bytes';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

/** Returns the payload of each chunk type of a WebP file. Throws `imageTruncated`. */
export function readWebpChunks(bytes: Uint8Array): Map<string, Uint8Array> {
  const view = createDataView(bytes);
  const fileLength = view.getUint32(4, true) + CHUNK_HEADER_LENGTH;
  if (fileLength > bytes.length) {
    throw new EngineError(
      'imageTruncated',
      `The WebP header declares ${fileLength} bytes, received ${bytes.length}`,
    );
  }
  const chunks = new Map<string, Uint8Array>();
  let offset = RIFF_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= fileLength) {
    const length = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_LENGTH;
    chunks.set(readAscii(bytes, offset, 4), bytes.subarray(start, start + length));
    offset = start + length + (length % 2);
  }
  return chunks;
}
