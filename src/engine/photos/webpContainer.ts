import { concatenateBytes, createDataView, readAscii } from '../bytes';
import { EngineError } from '../protocol/EngineError';
import type { ImageSize } from './RgbaImage';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const FIRST_PAYLOAD_OFFSET = RIFF_HEADER_LENGTH + CHUNK_HEADER_LENGTH;
/** Each of the three kinds of first chunk states the size within this many bytes of the file. */
const SIZE_HEADER_LENGTH = 30;
const PIXEL_CHUNK_TYPES = ['VP8X', 'ALPH', 'VP8 ', 'VP8L'];
const ALPHA_FLAG = 0x10;
const ANIMATION_FLAG = 0x02;

interface WebpChunk {
  readonly type: string;
  readonly payload: Uint8Array;
  /** The header, the payload and its padding. */
  readonly bytes: Uint8Array;
}

function readChunks(bytes: Uint8Array): WebpChunk[] {
  const view = createDataView(bytes);
  const fileLength = view.getUint32(4, true) + CHUNK_HEADER_LENGTH;
  if (fileLength > bytes.length) {
    throw new EngineError(
      'imageTruncated',
      `The WebP header declares ${fileLength} bytes, received ${bytes.length}`,
    );
  }
  const chunks: WebpChunk[] = [];
  let offset = RIFF_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= fileLength) {
    const length = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_LENGTH;
    const end = start + length + (length % 2);
    chunks.push({
      type: readAscii(bytes, offset, 4),
      payload: bytes.subarray(start, start + length),
      bytes: bytes.subarray(offset, end),
    });
    offset = end;
  }
  return chunks;
}

export function findWebpPayload(bytes: Uint8Array, type: string): Uint8Array | undefined {
  return readChunks(bytes).find((chunk) => chunk.type === type)?.payload;
}

function isExtendedFormat(bytes: Uint8Array): boolean {
  return readAscii(bytes, RIFF_HEADER_LENGTH, 4) === 'VP8X';
}

export function isAnimatedWebp(bytes: Uint8Array): boolean {
  return isExtendedFormat(bytes) && (bytes[FIRST_PAYLOAD_OFFSET] & ANIMATION_FLAG) !== 0;
}

export function readWebpSize(bytes: Uint8Array): ImageSize {
  if (bytes.length < SIZE_HEADER_LENGTH) {
    throw new EngineError('imageTruncated', `The WebP header ends after ${bytes.length} bytes`);
  }
  const view = createDataView(bytes.subarray(FIRST_PAYLOAD_OFFSET));
  const type = readAscii(bytes, RIFF_HEADER_LENGTH, 4);
  switch (type) {
    case 'VP8X':
      // Two 24-bit fields at offsets 4 and 7.
      return {
        width: (view.getUint32(3, true) >>> 8) + 1,
        height: (view.getUint32(6, true) >>> 8) + 1,
      };
    case 'VP8L': {
      const bits = view.getUint32(1, true);
      return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
    }
    case 'VP8 ':
      return { width: view.getUint16(6, true) & 0x3fff, height: view.getUint16(8, true) & 0x3fff };
    default:
      throw new EngineError(
        'imageCorrupt',
        `The first WebP chunk has type ${JSON.stringify(type)}`,
      );
  }
}

/** Copies the chunks that hold the pixels of a WebP into a file without metadata. */
export function stripWebpMetadata(bytes: Uint8Array): Uint8Array {
  const chunks = readChunks(bytes).filter(({ type }) => PIXEL_CHUNK_TYPES.includes(type));
  const result = concatenateBytes([
    bytes.subarray(0, RIFF_HEADER_LENGTH),
    ...chunks.map((chunk) => chunk.bytes),
  ]);
  createDataView(result).setUint32(4, result.length - CHUNK_HEADER_LENGTH, true);
  if (isExtendedFormat(result)) {
    result[FIRST_PAYLOAD_OFFSET] &= ALPHA_FLAG;
  }
  return result;
}
