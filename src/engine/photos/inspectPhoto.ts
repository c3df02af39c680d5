import {
  exceedsPhotoLimits,
  formatPhotoFileSize,
  needsReduction,
  type PhotoFileSize,
} from '../../core/photoLimits';
import { EngineError } from '../protocol/EngineError';
import type { ConversionReason } from '../protocol/photoApi';
import { readHeicSize } from './heicContainer';
import { identifyImageFormat, type DecodableFormat, type ImageFormat } from './imageFormat';
import { readJpegFrame } from './jpegContainer';
import { readPngSize } from './pngContainer';
import type { ImageSize } from './RgbaImage';
import { isAnimatedWebp, readWebpSize } from './webpContainer';

const CMYK_COMPONENT_COUNT = 4;

const SIZE_READERS: Record<ImageFormat, (bytes: Uint8Array) => ImageSize> = {
  jpeg: readJpegFrame,
  png: readPngSize,
  webp: readWebpSize,
  heic: readHeicSize,
};

function assertWithinLimits(size: PhotoFileSize): void {
  if (size.width === 0 || size.height === 0) {
    throw new EngineError('imageCorrupt', `The header declares ${size.width} × ${size.height} px`);
  }
  if (exceedsPhotoLimits(size)) {
    throw new EngineError('imageTooLarge', `${formatPhotoFileSize(size)} exceed the photo limits`);
  }
}

function assertSupportedCoding(bytes: Uint8Array, format: ImageFormat): void {
  if (format === 'webp' && isAnimatedWebp(bytes)) {
    throw new EngineError('imageAnimated', 'Expected a still WebP, received an animation');
  }
  const frame = format === 'jpeg' ? readJpegFrame(bytes) : null;
  if (frame && (!frame.isHuffmanDct || frame.bitDepth !== 8)) {
    throw new EngineError(
      'imageJpegCoding',
      `Expected an 8-bit Huffman-coded DCT JPEG, received bitDepth ${frame.bitDepth} and isHuffmanDct ${frame.isHuffmanDct}`,
    );
  }
}

type PhotoInspection =
  { readonly format: DecodableFormat } | { readonly conversionReason: ConversionReason };

/**
 * Decides from the header alone how a photo is imported: returns its format when the engine can
 * decode it, or why the platform must convert it first. Throws an `image…` error otherwise.
 */
export function inspectPhoto(bytes: Uint8Array): PhotoInspection {
  const format = identifyImageFormat(bytes);
  const size = { ...SIZE_READERS[format](bytes), byteCount: bytes.length };
  assertWithinLimits(size);
  assertSupportedCoding(bytes, format);
  if (format === 'heic') {
    return { conversionReason: 'heic' };
  }
  if (format === 'jpeg' && readJpegFrame(bytes).componentCount === CMYK_COMPONENT_COUNT) {
    return { conversionReason: 'cmyk' };
  }
  return needsReduction(size) ? { conversionReason: 'oversized' } : { format };
}
