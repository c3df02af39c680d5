import { EngineError } from '../protocol/EngineError';
import { decodePixels } from './codecs';
import { addMatte } from './cutout';
import { readExifTags } from './exif';
import { identifyImageFormat } from './imageFormat';
import { orientImage } from './orientImage';
import type { RgbaImage } from './RgbaImage';

/** Decodes a JPEG, PNG or WebP file, identified by content, to upright pixels on a matte. */
export async function decodePhoto(bytes: Uint8Array): Promise<RgbaImage> {
  const format = identifyImageFormat(bytes);
  if (format === 'heic') {
    throw new EngineError('imageUnsupported', 'HEIC must be converted before it is decoded');
  }
  const { orientation } = await readExifTags(bytes);
  const image = await decodePixels(bytes, format);
  return orientImage(format === 'jpeg' ? image : addMatte(image), orientation);
}
