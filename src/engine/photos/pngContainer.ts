import { Checksum } from '../archives/Checksum';
import { concatenateBytes, createDataView, readAscii } from '../bytes';
import { EngineError } from '../protocol/EngineError';
import type { ImageSize } from './RgbaImage';

const PNG_SIGNATURE_LENGTH = 8;
/** The signature and the IHDR chunk. */
export const PNG_HEADER_LENGTH = 33;
/** The length, type and CRC fields of a chunk. */
const CHUNK_OVERHEAD_LENGTH = 12;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];

interface PngChunk {
  readonly type: string;
  /** The whole chunk, from its length field to its CRC. */
  readonly bytes: Uint8Array;
}

/** Splits a PNG file into its chunks, up to and including IEND. Throws `imageTruncated`. */
function readPngChunks(bytes: Uint8Array): PngChunk[] {
  const view = createDataView(bytes);
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD_LENGTH <= bytes.length) {
    const end = offset + view.getUint32(offset) + CHUNK_OVERHEAD_LENGTH;
    const type = readAscii(bytes, offset + 4, 4);
    chunks.push({ type, bytes: bytes.subarray(offset, end) });
    if (type === 'IEND') {
      return chunks;
    }
    offset = end;
  }
  throw new EngineError('imageTruncated', `The PNG has no IEND chunk in ${bytes.length} bytes`);
}

export function readPngSize(bytes: Uint8Array): ImageSize {
  if (bytes.length < PNG_HEADER_LENGTH) {
    throw new EngineError('imageTruncated', `The PNG header ends after ${bytes.length} bytes`);
  }
  if (readAscii(bytes, 12, 4) !== 'IHDR') {
    throw new EngineError('imageCorrupt', 'The first PNG chunk is not IHDR');
  }
  const view = createDataView(bytes);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

/** Copies the chunks that hold the pixels of a PNG into a file without metadata. */
export function stripPngMetadata(bytes: Uint8Array): Uint8Array {
  const chunks = readPngChunks(bytes).filter(({ type }) => PIXEL_CHUNK_TYPES.includes(type));
  return concatenateBytes([
    bytes.subarray(0, PNG_SIGNATURE_LENGTH),
    ...chunks.map((chunk) => chunk.bytes),
  ]);
}

export function createPngChunk(type: string, payload: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(payload.length + CHUNK_OVERHEAD_LENGTH);
  const view = createDataView(chunk);
  view.setUint32(0, payload.length);
  chunk.set(new TextEncoder().encode(type), 4);
  chunk.set(payload, 8);
  const { crc32 } = new Checksum().addChunk(chunk.subarray(4, -4)).computeResult();
  view.setUint32(chunk.length - 4, crc32);
  return chunk;
}
