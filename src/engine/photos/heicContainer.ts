import { createDataView, readAscii } from '../bytes';
import { EngineError } from '../protocol/EngineError';
import type { ImageSize } from './RgbaImage';

const BOX_HEADER_LENGTH = 8;
/** A full box starts with a version and flags. */
const FULL_BOX_PREFIX_LENGTH = 4;
const SIZE_PROPERTY_LENGTH = 12;

/** Returns the payloads of the ISO base media boxes of `type` in `bytes`. Throws `imageTruncated`. */
function findBoxes(bytes: Uint8Array, type: string): Uint8Array[] {
  const view = createDataView(bytes);
  const payloads: Uint8Array[] = [];
  let offset = 0;
  while (offset + 2 * BOX_HEADER_LENGTH <= bytes.length) {
    // A length of 1 announces a 64-bit length, and 0 extends the box to the end.
    const shortLength = view.getUint32(offset) || bytes.length - offset;
    const length = shortLength === 1 ? Number(view.getBigUint64(offset + 8)) : shortLength;
    const boxType = readAscii(bytes, offset + 4, 4);
    if (offset + length > bytes.length && [type, 'mdat'].includes(boxType)) {
      throw new EngineError('imageTruncated', `The HEIC ${boxType} box ends after the file`);
    }
    if (boxType === type) {
      payloads.push(bytes.subarray(offset + BOX_HEADER_LENGTH, offset + length));
    }
    offset += Math.max(BOX_HEADER_LENGTH, length);
  }
  return payloads;
}

/** Returns the largest size that the file declares. The others are tiles and thumbnails. */
export function readHeicSize(bytes: Uint8Array): ImageSize {
  const [largestSize] = findBoxes(bytes, 'meta')
    .flatMap((meta) => findBoxes(meta.subarray(FULL_BOX_PREFIX_LENGTH), 'iprp'))
    .flatMap((properties) => findBoxes(properties, 'ipco'))
    .flatMap((container) => findBoxes(container, 'ispe'))
    .filter((property) => property.length >= SIZE_PROPERTY_LENGTH)
    .map(createDataView)
    .map((view) => ({ width: view.getUint32(4), height: view.getUint32(8) }))
    .sort((first, second) => second.width * second.height - first.width * first.height);
  if (!largestSize) {
    throw new EngineError('imageCorrupt', 'The HEIC has no ispe property');
  }
  return largestSize;
}
