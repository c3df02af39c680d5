import { EngineError } from '../protocol/EngineError';
import { decodePixels } from './codecs';
import { readExifTags } from './exif';
import { identifyImageFormat } from './imageFormat';
import { orientImage } from './orientImage';
import type { RgbaImage } from './RgbaImage';

/** Decodes a JPEG, PNG or WebP file, identified by content, to upright pixels. */
export async function decodePhoto(bytes: Uint8Array): Promise<RgbaImage> {
  const format = identifyImageFormat(bytes);
  if (format === 'heic') {
    throw new EngineError('imageUnsupported', 'HEIC must be converted before it is decoded');
  }
  const { orientation } = await readExifTags(bytes);
  return orientImage(await decodePixels(bytes, format), orientation);
}
