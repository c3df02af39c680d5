import { concatenateBytes, createDataView, readAscii } from '../bytes';
import { EngineError } from '../protocol/EngineError';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP14 = 0xee;
/** Huffman tables, quantisation tables, the restart interval and scans. */
const CODING_MARKERS = [0xc4, 0xdb, 0xdd, START_OF_SCAN];
/** Baseline, extended sequential and progressive frames with Huffman coding. */
const HUFFMAN_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Lossless, hierarchical and arithmetic frames. */
const OTHER_FRAME_MARKERS = [0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const FRAME_HEADER_LENGTH = 10;
const ADOBE_SEGMENT_LENGTH = 16;

// prettier-ignore
const MINIMAL_JFIF_SEGMENT = Uint8Array.of(
  MARKER_PREFIX, APP0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, // "JFIF"
  1, 1, 0, 0, 1, 0, 1, 0, 0, // Version 1.1, square pixels, no thumbnail
);

interface JpegSegment {
  readonly marker: number;
  /** From the marker on. A scan includes its entropy-coded data. */
  readonly bytes: Uint8Array;
}

interface JpegFrame {
  readonly width: number;
  readonly height: number;
  readonly componentCount: number;
  readonly bitDepth: number;
  readonly isHuffmanDct: boolean;
}

function createTruncationError(bytes: Uint8Array): EngineError {
  return new EngineError('imageTruncated', `The JPEG has no end marker in ${bytes.length} bytes`);
}

/** Returns the offset of the next marker, skipping stuffed bytes, fill bytes and restart markers. */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset >= 0 && offset + 1 < bytes.length) {
    const code = bytes[offset + 1];
    if (code !== 0 && code !== MARKER_PREFIX && (code < FIRST_RESTART || code > LAST_RESTART)) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw createTruncationError(bytes);
}

/** Yields the segments of the first image, and so none of the data that is appended to it. */
function* readSegments(bytes: Uint8Array): Generator<JpegSegment> {
  const view = createDataView(bytes);
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    if (offset + 4 > bytes.length) {
      throw createTruncationError(bytes);
    }
    const marker = bytes[offset + 1];
    const headerEnd = offset + 2 + view.getUint16(offset + 2);
    const nextOffset = findMarker(bytes, headerEnd);
    yield {
      marker,
      bytes: bytes.subarray(offset, marker === START_OF_SCAN ? nextOffset : headerEnd),
    };
    offset = nextOffset;
  }
}

/** Reads the frame header, without touching the scans. Throws `imageTruncated` or `imageCorrupt`. */
export function readJpegFrame(bytes: Uint8Array): JpegFrame {
  for (const segment of readSegments(bytes)) {
    const isHuffmanDct = HUFFMAN_FRAME_MARKERS.includes(segment.marker);
    const isFrame = isHuffmanDct || OTHER_FRAME_MARKERS.includes(segment.marker);
    if (isFrame && segment.bytes.length >= FRAME_HEADER_LENGTH) {
      const view = createDataView(segment.bytes);
      return {
        bitDepth: view.getUint8(4),
        height: view.getUint16(5),
        width: view.getUint16(7),
        componentCount: view.getUint8(9),
        isHuffmanDct,
      };
    }
  }
  throw new EngineError('imageCorrupt', 'The JPEG has no frame header');
}

function createOrientationSegment(orientation: number): Uint8Array {
  // prettier-ignore
  return Uint8Array.of(
    MARKER_PREFIX, APP1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, // "Exif"
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // Big-endian TIFF header
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // One entry: Orientation, a SHORT
    0, 0, 0, 0, // No further directory
  );
}

/** Returns whether decoding needs `segment`. Adobe's segment only names the colour transform. */
function isPixelSegment({ marker, bytes }: JpegSegment): boolean {
  return (
    CODING_MARKERS.includes(marker) ||
    HUFFMAN_FRAME_MARKERS.includes(marker) ||
    (marker === APP14 &&
      bytes.length === ADOBE_SEGMENT_LENGTH &&
      readAscii(bytes, 4, 5) === 'Adobe')
  );
}

/** Copies the compressed pixels of a JPEG into a file whose only metadata is `orientation`. */
export function stripJpegMetadata(bytes: Uint8Array, orientation: number): Uint8Array {
  const segments = [...readSegments(bytes)];
  const isJfif = segments.some(
    (segment) => segment.marker === APP0 && readAscii(segment.bytes, 4, 4) === 'JFIF',
  );
  return concatenateBytes([
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    // JFIF implies YCbCr, so it is neither added nor removed.
    ...(isJfif ? [MINIMAL_JFIF_SEGMENT] : []),
    ...(orientation === 1 ? [] : [createOrientationSegment(orientation)]),
    ...segments.filter(isPixelSegment).map((segment) => segment.bytes),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ]);
}
